import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import type { LocalDate } from '@/src/types/core';
import { CopySheet } from './CopySheet';

export function DayMenu({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [copying, setCopying] = useState(false);
  return (
    <>
      {/* Without a meal, the add screen takes the one that fits the hour. */}
      <IconButton
        icon={Plus}
        tone="onHeader"
        label={t('diary.add.title')}
        onPress={() => router.navigate({ pathname: '/food/add', params: { date } })}
      />
      <MenuButton
        tone="onHeader"
        title={t('common.tabs.nutrition')}
        items={[
          { title: t('diary.copy.day'), icon: Copy, onPress: () => setCopying(true) },
          { title: t('diary.targets.title'), icon: Target, onPress: () => router.navigate('/food/targets') },
          {
            title: t('diary.recipes.title'),
            icon: CookingPot,
            onPress: () => router.navigate({ pathname: '/recipes', params: { date } }),
          },
          { title: t('diary.day.myFoods'), icon: Apple, onPress: () => router.navigate('/food/mine') },
          { title: t('diary.day.body'), icon: Scale, onPress: () => router.navigate('/body') },
        ]}
      />
      {copying && <CopySheet date={date} onClose={() => setCopying(false)} />}
    </>
  );
}
