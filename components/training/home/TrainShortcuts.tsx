import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const SHORTCUTS = [
  { path: '/history', title: 'routines.home.calendar', icon: CalendarDays },
  { path: '/history/muscles', title: 'routines.home.muscles', icon: ChartBar },
  { path: '/plans', title: 'routines.plans.title', icon: ListOrdered },
  { path: '/exercises', title: 'exercises.title', icon: Dumbbell },
] as const;

export const TrainShortcuts = memo(function TrainShortcuts(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <View className="flex-row px-1">
        {SHORTCUTS.map(({ path, title, icon }) => (
          <Touchable
            key={path}
            label={t(title)}
            haptic="select"
            onPress={() => router.navigate(path)}
            className="flex-1 items-center gap-1 py-2.5"
          >
            <Icon glyph={icon} tone="primary" />
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="text-center">
              {t(title)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
});
