import { router } from 'expo-router';
import Beef from 'lucide-react-native/icons/beef';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { LoadError, Skeleton } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useInsightText, useNutritionInsights } from '@/hooks/stats/use-insights';
import { useRecovery } from '@/hooks/stats/use-recovery';
import { useProgramme } from '@/hooks/training/use-programme';
import type { Insight } from '@/src/types/stats';
import { MIN_INSIGHT_DAYS, recoveryInsights } from '@/src/utils/stats/insights';

const SUBJECTS: Record<Insight['kind'], { icon: Glyph; href: string }> = {
  protein: { icon: Beef, href: '/nutrition' },
  kcal: { icon: Flame, href: '/nutrition' },
  tired: { icon: Dumbbell, href: '/stats/recovery' },
  ready: { icon: Dumbbell, href: '/stats/recovery' },
  sleep: { icon: Moon, href: '/stats/recovery' },
};

function InsightRow({ insight }: { insight: Insight }): ReactElement {
  const sentence = useInsightText(insight);
  const { icon, href } = SUBJECTS[insight.kind];
  return (
    <Touchable
      label={sentence}
      haptic="select"
      onPress={() => router.navigate(href)}
      className="flex-row items-center gap-3"
    >
      <Icon glyph={icon} tone="primary" />
      <Text variant="small" className="flex-1">
        {sentence}
      </Text>
    </Touchable>
  );
}

export function InsightsCard(): ReactElement {
  const { t } = useTranslation();
  const [nutrition, recovery, programme] = [useNutritionInsights(), useRecovery(), useProgramme()];
  const failed = [nutrition, recovery, programme].find(({ isError }) => isError);
  if (failed) return <LoadError error={failed.error} onRetry={failed.refetch} />;
  if (!nutrition.data || !recovery.data || !programme.data) return <Skeleton />;
  const insights = [...recoveryInsights(recovery.data, programme.data), ...nutrition.data];
  return (
    <Card className="gap-2">
      <Text role="heading" variant="label" tone="muted">
        {t('stats.cards.insights')}
      </Text>
      {insights.map((insight) => (
        <InsightRow key={insight.kind} insight={insight} />
      ))}
      {insights.length === 0 && (
        <Text tone="muted">{t('stats.insights.empty', { days: MIN_INSIGHT_DAYS })}</Text>
      )}
    </Card>
  );
}
