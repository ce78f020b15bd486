import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { finishAndShowSummary } from '@/hooks/training/finish-workout';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { useRecentlyMounted } from '@/hooks/ui/use-press';
import type { Workout } from '@/src/types/training';
import type { Slot } from '@/src/utils/training/set-order';
import type { ExerciseBackground } from '@/src/utils/training/workout-context';
import { RestStrip } from './RestStrip';
import { SetEntryPanel } from './SetEntryPanel';

function AllLogged({ workoutId }: { workoutId: string }): ReactElement {
  const { t } = useTranslation();
  // It appears under the thumb that has just logged the last set.
  const bounced = useRecentlyMounted();
  return (
    <>
      <Text variant="smallStrong" tone="muted" className="text-center">
        {t('workout.set.allLogged')}
      </Text>
      <Button
        title={t('workout.finish.whole')}
        variant="success"
        size="large"
        disabled={bounced}
        onPress={() => finishAndShowSummary(workoutId)}
      />
    </>
  );
}

interface DockProps {
  editor: WorkoutEditor;
  workout: Workout;
  /** Both are null once every set is ticked. */
  slot: Slot | null;
  background: ExerciseBackground | null;
}

/** Holds the next set, so that one thumb logs a whole workout on one spot. */
export function Dock({ editor, workout, slot, background }: DockProps): ReactElement {
  const { restStartedAt, restEndsAt } = workout;
  return (
    <>
      {restStartedAt !== null && restEndsAt !== null && (
        <RestStrip editor={editor} startedAt={restStartedAt} endsAt={restEndsAt} />
      )}
      {slot && background ? (
        <SetEntryPanel
          editor={editor}
          slot={slot}
          background={background}
          running={workout.status === 'active'}
          stopwatchStartedAt={workout.stopwatchStartedAt}
        />
      ) : (
        <AllLogged workoutId={workout.id} />
      )}
    </>
  );
}
