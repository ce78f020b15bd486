import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { markDay, useDayIntakes } from '@/hooks/body/use-maintenance';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { usableKcal, type DayIntake } from '@/src/utils/body/usable-intake';
import { addDays } from '@/src/utils/local-day';

const PAGE_DAYS = 14;

/** The finished days, newest first, each with a switch for whether its food counts. */
export function CountedDays(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  const today = useToday();
  const [count, setCount] = useState(PAGE_DAYS);
  const query = useDayIntakes(addDays(today, -count), addDays(today, -1));
  const isFast = (): Promise<boolean> =>
    askToConfirm({
      title: t('maintenance.fast.title'),
      message: t('maintenance.fast.message'),
      confirmLabel: t('maintenance.fast.confirm'),
    });
  const mark = async ({ date, kcal }: DayIntake, complete: boolean): Promise<void> => {
    if (kcal !== null) await markDay(date, complete);
    else if (!complete) await markDay(date, null);
    else if (await isFast()) await markDay(date, true);
  };
  return (
    <>
      <SectionLabel title={t('maintenance.recentDays')} />
      <QueryView query={query}>
        {(days) => (
          <RowGroup>
            {[...days].reverse().map((day) => (
              <SwitchRow
                key={day.date}
                title={[format.date(day.date), day.kcal !== null && body.kcal(day.kcal)]
                  .filter(Boolean)
                  .join(' · ')}
                subtitle={t(`maintenance.status.${day.status}`)}
                value={usableKcal(day) !== null}
                onChange={(complete) => mark(day, complete)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <Button
        title={t('maintenance.earlierDays')}
        variant="ghost"
        onPress={() => setCount(count + PAGE_DAYS)}
      />
    </>
  );
}
