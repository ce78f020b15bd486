import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { fontFamilies } from '@/constants/typography';
import { useResumeOnLaunch } from '@/hooks/training/use-resume-on-launch';
import { usePalette } from '@/hooks/ui/use-palette';

const TABS = [
  { route: 'index', title: 'train', glyph: Dumbbell },
  { route: 'nutrition', title: 'nutrition', glyph: Utensils },
  { route: 'stats', title: 'stats', glyph: ChartColumn },
  { route: 'settings', title: 'settings', glyph: Settings },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  useResumeOnLaunch();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primaryText,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { backgroundColor: palette.card, borderColor: palette.border, height: 58 + bottom },
      }}
    >
      {TABS.map(({ route, title, glyph }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${title}`),
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={22} tone={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
