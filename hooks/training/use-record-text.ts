import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import type { PersonalRecord } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';
import { RELIABLE_ESTIMATE_REPS } from '@/src/utils/training/records';
import { useTrainingText } from './use-training-text';

interface RecordText {
  kind: string;
  value: string;
  /** The set behind it: "+10 kg × 15, with 80 kg bodyweight, rough". */
  source: string;
}

export function useRecordText(
  { kind, value, set, bodyweightKg }: PersonalRecord,
  exercise: Exercise,
): RecordText {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  return {
    kind: text.recordKind(kind),
    value: text.recordValue(kind, value, exercise),
    source: [
      text.set(set, exercise),
      bodyweightKg !== null &&
        t('history.exercise.withBodyweight', { weight: format.weight(bodyweightKg, text.unit(exercise), 1) }),
      kind === 'oneRepMaxKg' && (set.reps ?? 0) > RELIABLE_ESTIMATE_REPS && t('history.exercise.rough'),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
