import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { MonthCalendar, type DayMark } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useIntakeDay } from '@/hooks/nutrition/intake/use-intake-day';
import { useSupplementMonth } from '@/hooks/nutrition/intake/use-supplements';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { Adherence, DoseStatus } from '@/src/types/intake';
import { addMonths } from '@/src/utils/local-day';
import { ChecklistRow } from './ChecklistRow';

const MARKS: Record<DoseStatus, Omit<DayMark, 'meaning'>> = {
  taken: { hue: 'success' },
  extra: { hue: 'success' },
  missed: { hue: 'primary', hollow: true },
  open: { hue: 'primary', hollow: true },
};

function AdherenceTile({ label, taken, scheduled }: Adherence & { label: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (scheduled === 0) return <StatTile label={label} value="–" detail={t('intake.detail.noneScheduled')} />;
  return (
    <StatTile
      label={label}
      value={t('intake.detail.share', { percent: format.number((100 * taken) / scheduled) })}
      detail={t('intake.detail.doses', { taken, count: scheduled })}
    />
  );
}

function SelectedDay({ id, date }: { id: string; date: LocalDate }): ReactElement {
  const format = useFormat();
  return (
    <QueryView query={useIntakeDay(date)}>
      {(day) => {
        const item = day.checklist.find(({ plan }) => plan.supplementId === id);
        return (
          item && (
            <>
              <SectionLabel title={format.date(day.date, 'full')} />
              <Card flush>
                <ChecklistRow date={day.date} item={item} />
              </Card>
            </>
          )
        );
      }}
    </QueryView>
  );
}

/** The share of scheduled doses taken, and a calendar in which any day can be filled in. */
export function SupplementHistory({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(addMonths(today, 0));
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const selected = picked ?? today;
  return (
    <QueryView query={useSupplementMonth(id, month)}>
      {(history) => (
        <>
          <Card className="flex-row">
            <AdherenceTile label={t('intake.detail.recent')} {...history.recent} />
            <AdherenceTile label={format.date(history.month, 'month')} {...history.inMonth} />
          </Card>
          <Card flush>
            <MonthCalendar
              month={month}
              onMonthChange={setMonth}
              marks={Object.fromEntries(
                Object.entries(history.statuses).map(([date, status]) => [
                  date,
                  { ...MARKS[status], meaning: t(`intake.status.${status}`) },
                ]),
              )}
              selected={selected}
              onSelect={setPicked}
            />
            <Text aria-hidden variant="caption" tone="muted" className="px-4 pb-3 text-center">
              {t('intake.detail.legend')}
            </Text>
          </Card>
          <SelectedDay id={id} date={selected} />
        </>
      )}
    </QueryView>
  );
}
