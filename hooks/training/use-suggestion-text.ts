import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import type { Exercise } from '@/src/types/training';
import { plannedSet } from '@/src/utils/training/prefill';
import { loadFieldOf, type Suggestion } from '@/src/utils/training/progression';
import { toKg } from '@/src/utils/units';
import { useTrainingText } from './use-training-text';

/** "62.5 kg × 8" and "12 on every top set: add 2.5 kg". */
export function useSuggestionText(
  suggestion: Suggestion,
  exercise: Exercise,
): { target: string; reason: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const unit = text.unit(exercise);
  const { top, reason, loadChange, goalReps, range, daysOff } = suggestion;
  const first = text.set(
    plannedSet('', 'working', { [loadFieldOf(exercise)]: toKg(top.load, unit), reps: top.reps }),
    exercise,
  );
  const topReps = suggestion.sets.filter(({ load }) => load === top.load).map(({ reps }) => reps);
  const varies = topReps.some((reps) => reps !== top.reps);
  return {
    // The first set's reps are the last number in its text.
    target: varies ? first.replace(/\d+(?=\D*$)/, topReps.join(', ')) : first,
    reason: t(
      `workout.suggestion.reasons.${reason === 'increase' && loadChange < 0 ? 'lessAssistance' : reason}`,
      {
        goal: goalReps,
        min: range.min,
        days: daysOff,
        change: format.weight(toKg(Math.abs(loadChange), unit), unit),
      },
    ),
  };
}
