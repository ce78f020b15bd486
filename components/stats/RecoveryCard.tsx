import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRecovery } from '@/hooks/stats/use-recovery';
import { useRecoveryText } from '@/hooks/stats/use-recovery-text';
import type { Recovery } from '@/src/types/stats';
import { hasRecentTraining, isRecovering } from '@/src/utils/stats/recovery';
import { BodyMap } from './BodyMap';
import { useMuscleSheet } from './MuscleSheet';
import { StatsCard } from './StatsCard';

const NAMED_MUSCLES = 3;

function RecoverySummary({ recovery }: { recovery: Recovery }): ReactElement {
  const { t } = useTranslation();
  const text = useRecoveryText();
  const [sheet, openMuscle] = useMuscleSheet(recovery);
  const tired = recovery.muscles.filter(isRecovering).slice(0, NAMED_MUSCLES);
  const summary = !hasRecentTraining(recovery)
    ? t('stats.recovery.empty')
    : tired.length > 0
      ? t('stats.recovery.lowest', { muscles: text.muscles(tired) })
      : t('stats.recovery.allReady', { lowest: text.percent(recovery.muscles[0]!.readiness) });
  return (
    <StatsCard
      card="recovery"
      href="/stats/recovery"
      spoken={summary}
      figures={<Text variant="small">{summary}</Text>}
    >
      <View className="gap-2 px-4 pb-4">
        <BodyMap muscles={recovery.muscles} height={260} onPress={openMuscle} />
        <Text variant="caption" tone="muted" className="text-center">
          {t('stats.recovery.guidance')}
        </Text>
      </View>
      {sheet}
    </StatsCard>
  );
}

export function RecoveryCard(): ReactElement {
  return <QueryView query={useRecovery()}>{(recovery) => <RecoverySummary recovery={recovery} />}</QueryView>;
}
