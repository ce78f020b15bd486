import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useMetricText } from '@/hooks/body/use-metric-text';
import { useVitalSummaries } from '@/hooks/body/use-readings';
import type { TimeRange } from '@/src/types/core';
import { DetailCard } from '@/components/ui/DetailCard';
import { FigureLine } from './FigureLine';

export function VitalsCard({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const text = useMetricText();
  return (
    <QueryView query={useVitalSummaries(range)}>
      {(kinds) => {
        const lines = kinds.map(({ kind, average, days }) => ({
          name: text.name({ kind }),
          figure: text.amount({ kind }, average),
          detail: t('body.vitals.averageOf', { count: days }),
        }));
        const empty = t('body.vitals.emptyRange');
        return (
          <DetailCard
            title={t('body.vitals.title')}
            spoken={lines.map(({ name, figure }) => `${name} ${figure}`).join(', ') || empty}
            href="/body/vitals"
          >
            {lines.map((line) => (
              <FigureLine key={line.name} {...line} />
            ))}
            {kinds.length === 0 && <Text tone="muted">{empty}</Text>}
          </DetailCard>
        );
      }}
    </QueryView>
  );
}
