import { useTranslation } from 'react-i18next';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { MuscleRecovery } from '@/src/types/stats';
import { MINUTE_MS } from '@/src/utils/local-day';
import { bandOf, sleepPoints } from '@/src/utils/stats/recovery';

interface RecoveryText {
  percent(readiness: number): string;
  band(readiness: number): string;
  /** "Chest 29%, Triceps 54%" */
  muscles(muscles: readonly MuscleRecovery[]): string;
  /** What a short night costs. */
  sleep(minutes: number): string;
}

export function useRecoveryText(): RecoveryText {
  const { t } = useTranslation();
  const text = useTrainingText();
  const muscleName = useMuscleName();
  const percent = (value: number): string => t('stats.percent', { value });
  return {
    percent,
    band: (readiness) => t(`stats.recovery.bands.${bandOf(readiness)}`),
    muscles: (muscles) =>
      muscles.map(({ group, readiness }) => `${muscleName(group)}\u00a0${percent(readiness)}`).join(', '),
    sleep: (minutes) =>
      t('stats.recovery.sleep', {
        duration: text.duration(minutes * MINUTE_MS),
        count: sleepPoints(minutes),
      }),
  };
}
