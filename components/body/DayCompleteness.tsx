import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { markDay, useDayIntakes } from '@/hooks/body/use-maintenance';
import type { LocalDate } from '@/src/types/core';

/** The mark that each kind of day offers; null takes a mark back. */
const OFFERS = {
  open: { mark: false, title: 'markIncomplete' },
  logged: { mark: false, title: 'markIncomplete' },
  halfLogged: { mark: true, title: 'markComplete' },
  markedComplete: { mark: null, title: 'unmark' },
  markedIncomplete: { mark: null, title: 'unmark' },
} as const;

/** Whether the day's food counts towards maintenance. A day without food shows nothing, unless it is marked. */
export const DayCompleteness = memo(function DayCompleteness({
  date,
}: {
  date: LocalDate;
}): ReactElement | null {
  const { t } = useTranslation();
  const day = useDayIntakes(date, date).data?.[0];
  if (!day || day.status === 'empty' || (day.status === 'open' && day.kcal === null)) return null;
  const { mark, title } = OFFERS[day.status];
  const text = t(`maintenance.day.${day.status}`);
  const action = { title: t(`maintenance.day.${title}`), onPress: () => markDay(day.date, mark) };
  if (day.status === 'halfLogged' || day.status === 'markedIncomplete') {
    return <Notice hue="accent" text={text} action={action} />;
  }
  return (
    <View className="flex-row items-center gap-2 pl-1">
      <Text variant="caption" tone="muted" className="flex-1">
        {text}
      </Text>
      <TextButton tone="muted" className="max-w-[50%]" {...action} />
    </View>
  );
});
