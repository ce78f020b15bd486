import Clock from 'lucide-react-native/icons/clock';

import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { describeMoment, discardWorkout, finishAndShowSummary } from '@/hooks/training/finish-workout';
import { goBack } from '@/hooks/ui/go-back';
import { useClockValue, useSecondsSince } from '@/hooks/ui/use-now';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';
import type { Instant } from '@/src/types/core';
import type { Workout } from '@/src/types/training';
import { formatClock } from '@/src/utils/format';
import { MINUTE_MS } from '@/src/utils/local-day';
import { isForgotten, lastActivityOf } from '@/src/utils/training/workout-edits';
import { setsOf } from '@/src/utils/training/volume';

function Elapsed({ since }: { since: Instant }): ReactElement {
  return (
    <Text variant="smallStrong" tone="onHeader" tabular maxFontSizeMultiplier={1.3} className="px-2">
      {formatClock(useSecondsSince(since))}
    </Text>
  );
}

/** The header of a running workout, which also keeps the screen on. */
export const RunningActions = memo(function RunningActions({
  id,
  startedAt,
}: Pick<Workout, 'id' | 'startedAt'>): ReactElement {
  const { t } = useTranslation();
  useScreenAwake();
  return (
    <>
      <Elapsed since={startedAt} />
      <TextButton
        title={t('workout.finish.action')}
        tone="onHeader"
        onPress={() => finishAndShowSummary(id)}
      />
    </>
  );
});

export function ForgottenNotice({ workout }: { workout: Workout }): ReactElement | null {
  const { t } = useTranslation();
  const lastSetAt = lastActivityOf(workout);
  const forgotten = useClockValue(
    useCallback((now) => isForgotten(lastSetAt, now), [lastSetAt]),
    MINUTE_MS,
  );
  if (!forgotten || !setsOf(workout).some(({ done }) => done)) return null;
  return (
    <Notice
      icon={Clock}
      text={t('workout.forgotten.message', { moment: describeMoment(lastSetAt) })}
      action={{
        title: t('workout.forgotten.endAtLastSet'),
        onPress: () => finishAndShowSummary(workout.id, lastSetAt),
      }}
    />
  );
}

export const DiscardButton = memo(function DiscardButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextButton
      title={t('workout.discard.action')}
      tone="danger"
      onPress={async () => (await discardWorkout(id)) && goBack()}
    />
  );
});
