import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { selectSet, useDockSelection } from '@/hooks/training/use-dock-selection';
import { useDropIfLeftBlank, useWorkoutContext } from '@/hooks/training/use-open-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { workoutEditor } from '@/hooks/training/workout-editor';
import { goBack } from '@/hooks/ui/go-back';
import type { Workout } from '@/src/types/training';
import { nextSlot, setSequence } from '@/src/utils/training/set-order';
import { Dock } from '../dock/Dock';
import { LiftList } from './LiftList';
import { DiscardButton, ForgottenNotice, RunningActions } from './RunningWorkout';
import { SuggestionBanner } from './SuggestionBanner';
import { WorkoutExtras } from './WorkoutExtras';
import { WorkoutTimesRow } from './WorkoutTimesRow';

/** Logs a running workout, and edits a finished one. */
export function WorkoutScreen({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { id, name, startedAt, endedAt, utcOffsetMin, lifts } = workout;
  const editor = useMemo(() => workoutEditor(id), [id]);
  const contextQuery = useWorkoutContext(workout);
  const selectedId = useDockSelection(({ setId }) => setId);
  useEffect(() => () => selectSet(null), []);
  useDropIfLeftBlank(workout);

  const running = workout.status === 'active';
  const sequence = setSequence(lifts);
  const slot = sequence.find(({ set }) => set.id === selectedId) ?? nextSlot(sequence);
  const background = slot && contextQuery.data?.backgrounds[slot.lift.exerciseId];
  const showsDock = slot ? background : running && sequence.length > 0;
  const times = (
    <WorkoutTimesRow
      editor={editor}
      name={name}
      startedAt={startedAt}
      endedAt={endedAt}
      utcOffsetMin={utcOffsetMin}
    />
  );
  return (
    <Screen
      title={text.workoutTitle(workout)}
      scroll={false}
      actions={
        running ? (
          <RunningActions id={id} startedAt={startedAt} />
        ) : (
          <TextButton title={t('common.done')} tone="onHeader" onPress={goBack} />
        )
      }
      footer={
        showsDock && <Dock editor={editor} workout={workout} slot={slot} background={background ?? null} />
      }
    >
      <ProgressBar
        label={t('workout.progress')}
        hue="success"
        height={4}
        share={sequence.filter(({ set }) => set.done).length / sequence.length}
      />

      {running && <ForgottenNotice workout={workout} />}
      <QueryView query={contextQuery}>
        {(context) => (
          <LiftList
            editor={editor}
            workout={workout}
            context={context}
            slot={slot}
            above={
              <>
                {running ? <SuggestionBanner editor={editor} workout={workout} context={context} /> : times}
                {context.routine?.note && <Notice text={context.routine.note} />}
              </>
            }
            below={
              <>
                <WorkoutExtras
                  editor={editor}
                  workoutId={id}
                  note={workout.note}
                  isEmpty={lifts.length === 0}
                />
                {running && times}
                {running && <DiscardButton id={id} />}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
