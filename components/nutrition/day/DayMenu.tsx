import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import type { LocalDate } from '@/src/types/core';
import { CopySheet } from './CopySheet';

interface HeaderButtonsProps {
  /** Opens a route at the day on screen. */
  onOpen: (pathname: string) => void;
  onCopy: () => void;
}

const HeaderButtons = memo(function HeaderButtons({ onOpen, onCopy }: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {/* Without a meal, the add screen takes the one that fits the hour. */}
      <IconButton
        icon={Plus}
        tone="onHeader"
        label={t('diary.add.title')}
        onPress={() => onOpen('/food/add')}
      />
      <MenuButton
        tone="onHeader"
        title={t('common.tabs.nutrition')}
        items={[
          { title: t('diary.copy.day'), icon: Copy, onPress: () => onCopy() },
          { title: t('diary.targets.title'), icon: Target, onPress: () => router.navigate('/food/targets') },
          {
            title: t('diary.recipes.title'),
            icon: CookingPot,
            onPress: () => onOpen('/recipes'),
          },
          { title: t('diary.day.myFoods'), icon: Apple, onPress: () => router.navigate('/food/mine') },
          { title: t('diary.day.body'), icon: Scale, onPress: () => router.navigate('/body') },
        ]}
      />
    </>
  );
});

export function DayMenu({ date }: { date: LocalDate }): ReactElement {
  const [copying, setCopying] = useState(false);
  const open = useStableHandler((pathname: string) => router.navigate({ pathname, params: { date } }));
  const copy = useStableHandler(() => setCopying(true));
  return (
    <>
      <HeaderButtons onOpen={open} onCopy={copy} />
      {copying && <CopySheet date={date} onClose={() => setCopying(false)} />}
    </>
  );
}
