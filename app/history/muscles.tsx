import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeeklyMuscleSets } from '@/components/training/progress/WeeklyMuscleSets';
import { WeekSwitcher } from '@/components/training/progress/WeekSwitcher';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/ui/use-now';
import { weekStartOf } from '@/src/utils/local-day';

export default function MuscleSetsScreen(): ReactElement {
  const { t } = useTranslation();
  const thisWeek = weekStartOf(useToday());
  const [weekStart, setWeekStart] = useState(thisWeek);
  return (
    <Screen title={t('history.muscles.title')}>
      <WeekSwitcher weekStart={weekStart} thisWeek={thisWeek} onChange={setWeekStart} />
      <WeeklyMuscleSets weekStart={weekStart} />
      <Text variant="caption" tone="muted" className="px-1">
        {t('history.muscles.rule')}
      </Text>
    </Screen>
  );
}
