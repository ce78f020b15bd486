import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { currentTime, useSecondsSince } from '@/hooks/ui/use-now';
import type { Instant } from '@/src/types/core';
import { formatClock } from '@/src/utils/format';
import { timedSeconds } from '@/src/utils/training/measures';
import { changeSets } from '@/src/utils/training/set-edits';
import type { Slot } from '@/src/utils/training/set-order';
import { changeLift, NO_TIMERS } from '@/src/utils/training/workout-edits';

interface StopwatchProps {
  editor: WorkoutEditor;
  slot: Slot;
  startedAt: Instant | null;
}

function Running({ editor, slot, startedAt }: StopwatchProps & { startedAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const stop = (): Promise<unknown> => {
    const durationSec = timedSeconds(startedAt, currentTime());
    return editor.change((workout) =>
      changeLift({ ...workout, ...NO_TIMERS }, slot.lift.id, (lift) =>
        changeSets(lift, [slot.set.id], { durationSec }),
      ),
    );
  };
  return (
    <Button
      variant="tinted"
      icon={Square}
      title={t('workout.stopwatch.stop', { time: formatClock(useSecondsSince(startedAt)) })}
      onPress={stop}
    />
  );
}

/** Its start is stored, so it keeps counting while the app is closed. */
export function Stopwatch({ editor, slot, startedAt }: StopwatchProps): ReactElement {
  const { t } = useTranslation();
  if (startedAt !== null) return <Running editor={editor} slot={slot} startedAt={startedAt} />;
  const start = (): Promise<unknown> =>
    editor.change((workout) => ({ ...workout, ...NO_TIMERS, stopwatchStartedAt: currentTime() }));
  return <Button variant="secondary" icon={Timer} title={t('workout.stopwatch.start')} onPress={start} />;
}
