import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { readNutritionInsights } from '@/services/stats/insights';
import type { Insight } from '@/src/types/stats';
import { INSIGHT_DAYS } from '@/src/utils/stats/insights';
import { useRecoveryText } from './use-recovery-text';

export function useNutritionInsights(): UseQueryResult<Insight[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['nutritionInsights', today],
    reads: ['diary', 'targets'],
    load: ({ db }) => db.read((tx) => readNutritionInsights(tx, today)),
  });
}

export function useInsightText(insight: Insight): string {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRecoveryText();
  switch (insight.kind) {
    case 'protein':
    case 'kcal':
      return t(`stats.insights.${insight.kind}`, {
        average: format.number(insight.average),
        target: format.number(insight.target),
        days: insight.days,
        span: INSIGHT_DAYS,
      });
    case 'tired':
      return t('stats.insights.tired', { routine: insight.routine, muscles: text.muscles(insight.muscles) });
    case 'ready':
      return t('stats.insights.ready', { routine: insight.routine, lowest: text.percent(insight.lowest) });
    case 'sleep':
      return text.sleep(insight.minutes);
  }
}
