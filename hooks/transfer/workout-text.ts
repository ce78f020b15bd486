import type { TrainingText } from '@/hooks/training/use-training-text';
import { i18n } from '@/src/i18n/i18n';
import type { WorkoutBundle } from '@/src/types/exports';
import type { Exercise, Lift, Workout } from '@/src/types/training';
import type { Formatter } from '@/src/utils/format';
import { minuteOfDay } from '@/src/utils/local-day';
import { supersetLabels } from '@/src/utils/training/supersets';
import { setsOf, volumeKg } from '@/src/utils/training/volume';

const joined = (parts: (string | null | false)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

function liftText(lift: Lift, label: string | null, exercise: Exercise, text: TrainingText): string {
  const working = lift.sets.filter(({ type }) => type === 'working');
  const sets = lift.sets.map((set) => {
    const values = joined(
      [text.set(set, exercise), text.effort(set), !set.done && i18n.t('imports.export.notDone')],
      ' · ',
    );
    return `${text.setMark(set.type, working.indexOf(set) + 1)}: ${values}`;
  });
  return joined([joined([label, text.exercise(exercise)], ' '), ...sets, lift.note], '\n');
}

export function workoutText(
  workout: Workout,
  { exercises }: WorkoutBundle,
  text: TrainingText,
  format: Formatter,
): string {
  const { date, startedAt, endedAt, utcOffsetMin, lifts } = workout;
  const facts = [
    format.date(date, 'full'),
    format.time(minuteOfDay(startedAt, utcOffsetMin)),
    endedAt !== null && text.duration(endedAt - startedAt),
    i18n.t('imports.export.volume', { volume: text.volume(volumeKg(setsOf(workout))) }),
  ];
  const labels = supersetLabels(lifts);
  return [
    joined([text.workoutTitle(workout), joined(facts, ' · '), workout.note], '\n'),
    ...lifts.map((lift, index) => liftText(lift, labels[index]!, exercises[lift.exerciseId]!, text)),
  ].join('\n\n');
}
