import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useMetricText } from '@/hooks/body/use-metric-text';
import { useSiteSummaries } from '@/hooks/body/use-readings';
import { useFormat } from '@/hooks/ui/use-format';
import type { TimeRange } from '@/src/types/core';
import type { SiteSummary } from '@/src/types/readings';
import { DetailCard } from '@/components/ui/DetailCard';
import { FigureLine } from './FigureLine';

const MAX_LINES = 4;

const lastMeasured = (sites: SiteSummary[]): SiteSummary[] =>
  [...sites].sort((a, b) => b.latest.date.localeCompare(a.latest.date)).slice(0, MAX_LINES);

export function MeasurementsCard({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useMetricText();
  return (
    <QueryView query={useSiteSummaries(range)}>
      {(sites) => {
        const lines = lastMeasured(sites).map(({ site, latest, changeCm }) => ({
          name: text.name({ site }),
          figure: text.amount({ site }, latest.value),
          detail:
            changeCm === null
              ? format.date(latest.date, 'dayMonthYear')
              : t('body.measurements.change', { change: text.lengthChange(changeCm) }),
        }));
        const empty = t('body.measurements.empty');
        return (
          <DetailCard
            title={t('body.measurements.title')}
            spoken={lines.map(({ name, figure }) => `${name} ${figure}`).join(', ') || empty}
            href="/body/measurements"
          >
            {lines.map((line) => (
              <FigureLine key={line.name} {...line} />
            ))}
            {sites.length === 0 && <Text tone="muted">{empty}</Text>}
            {sites.length > MAX_LINES && (
              <Text variant="small" tone="muted">
                {t('body.measurements.more', { count: sites.length - MAX_LINES })}
              </Text>
            )}
          </DetailCard>
        );
      }}
    </QueryView>
  );
}
