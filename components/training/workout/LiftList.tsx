import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollIntoView } from '@/hooks/ui/use-scroll-into-view';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Workout } from '@/src/types/training';
import type { Slot } from '@/src/utils/training/set-order';
import { isLinkedToNext, supersetLabels } from '@/src/utils/training/supersets';
import { bestsBeforeLift, occurrenceOf, type WorkoutContext } from '@/src/utils/training/workout-context';
import { LiftCard } from './LiftCard';

interface LiftListProps {
  editor: WorkoutEditor;
  workout: Workout;
  context: WorkoutContext;
  slot: Slot | null;
  above: ReactNode;
  below: ReactNode;
}

/** Cards beyond the first screen are added one per frame, so that opening a workout does not wait for them. */
function useCardsShown(total: number, atOnce: number): number {
  const [shown, setShown] = useState(atOnce);
  useEffect(() => {
    if (shown > total) return;
    const frame = requestAnimationFrame(() =>
      setTimeout(() => setShown(shown === total ? Infinity : shown + 1)),
    );
    return () => cancelAnimationFrame(frame);
  }, [shown, total]);
  return shown;
}

export function LiftList({ editor, workout, context, slot, above, below }: LiftListProps): ReactElement {
  const { lifts } = workout;
  const { scrollProps, contentRef, reveal } = useScrollIntoView();
  const shown = useCardsShown(lifts.length, (slot ? lifts.indexOf(slot.lift) : 0) + 1);
  const labels = supersetLabels(lifts);
  return (
    <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View ref={contentRef} collapsable={false} className="gap-3 p-3">
        {above}
        {lifts.slice(0, shown).map(
          (lift, index) =>
            // A lift that was just added waits a moment for its exercise to load.
            context.backgrounds[lift.exerciseId] && (
              <LiftCard
                key={lift.id}
                editor={editor}
                lift={lift}
                context={context}
                occurrence={occurrenceOf(lifts, index)}
                bests={bestsBeforeLift(lifts, index, context)}
                suggestFor={workout.status === 'active' ? workout.date : null}
                dockSetId={slot?.lift === lift ? slot.set.id : null}
                onReveal={reveal}
                isFirst={index === 0}
                isLast={index === lifts.length - 1}
                linkedToNext={isLinkedToNext(lifts, index)}
                supersetLabel={labels[index] ?? null}
              />
            ),
        )}
        {shown > lifts.length && below}
      </View>
    </ScrollView>
  );
}
