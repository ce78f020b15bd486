import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/settings/use-settings';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { getRuntime } from '@/services/runtime';
import { readWeightStatus } from '@/services/body/weight-history';
import type { DayWeight, WeighIn, WeightStatus } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { looksMistyped } from '@/src/utils/body/trend';
import { fromKg } from '@/src/utils/units';
import { weighInSchema, type WeighInForm } from '@/src/validators/bodyweight';
import { useBodyFormat } from './use-body-format';
import { saveWeighIn } from './use-weigh-ins';

interface Options {
  date: LocalDate;
  /** Where the weight stood then. */
  status: WeightStatus;
  edited?: WeighIn;
  onSaved?: () => void;
}

export interface WeighInDraft {
  control: Control<WeighInForm, unknown, DayWeight>;
  /** What the field starts at, in the unit shown. */
  start: number | null;
  dirty: boolean;
  save(): Promise<void>;
}

const KEEP_TYPED = { keepDirtyValues: true };

export function useWeighInForm({ date, status, edited, onSaved }: Options): WeighInDraft {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit, weight } = useBodyFormat();
  const { startWeightKg } = useSettings();
  const lastKg = ({ latest }: WeightStatus): number | null => latest.at(-1)?.weightKg ?? startWeightKg;
  const startKg = edited?.weightKg ?? lastKg(status);
  const start = startKg && fromKg(startKg, unit);
  const form = useForm({
    resolver: zodResolver(weighInSchema(unit, startKg, useToday())),
    values: { date, weight: format.editable(start) },
    resetOptions: KEEP_TYPED,
  });

  const isMeant = async (entry: DayWeight): Promise<boolean> => {
    const then =
      entry.date === date ? status : await getRuntime().db.read((tx) => readWeightStatus(tx, entry.date));
    const knownKg = [lastKg(then), then.trend?.trendKg ?? null].filter((kg) => kg !== null);
    if (!looksMistyped(entry.weightKg, knownKg)) return true;
    return askToConfirm({
      title: t('bodyweight.typo.title', { weight: weight(entry.weightKg) }),
      message: t('bodyweight.typo.message', { weight: weight(knownKg[0]!) }),
      confirmLabel: t('bodyweight.typo.save'),
      cancelLabel: t('bodyweight.typo.correct'),
    });
  };
  const save = async (entry: DayWeight): Promise<void> => {
    if ((await isMeant(entry)) && (await saveWeighIn({ ...entry, id: edited?.id })).ok) onSaved?.();
  };
  return { control: form.control, start, dirty: form.formState.isDirty, save: form.handleSubmit(save) };
}
