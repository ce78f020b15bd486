import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Slider } from '@/components/ui/Slider';
import { Stepper } from '@/components/ui/Stepper';
import { BODYWEIGHT_LIMITS_KG } from '@/constants/limits';
import type { WeighInDraft } from '@/hooks/body/use-weigh-in-form';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import { translateFieldError } from '@/src/i18n/i18n';
import { numberReadings } from '@/src/utils/parse-number';
import { clamp, limitsIn, roundTo } from '@/src/utils/units';

/** What scales show. */
const STEP = { kg: 0.1, lb: 0.2 };
/** Few enough either way that a thumb can land on each. */
const SLIDER_STEPS = 12;

export function WeightStepper({
  draft,
  className,
}: {
  draft: WeighInDraft;
  className?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSettings();
  const { field, fieldState } = useController({ control: draft.control, name: 'weight' });
  const step = (direction: 1 | -1): void => {
    const from = numberReadings(field.value)[0] ?? draft.start;
    if (from === null) return;
    field.onChange(
      format.editable(clamp(from + direction * STEP[units], limitsIn(BODYWEIGHT_LIMITS_KG, units))),
    );
  };
  return (
    <Stepper
      label={t('bodyweight.weight')}
      unit={units}
      text={field.value}
      onChangeText={field.onChange}
      onStep={step}
      error={translateFieldError(fieldState.error?.message)}
      className={className}
    />
  );
}

/** Its middle is the weight that the form started at, so there is none before a first weight is known. */
export function WeightSlider({ draft: { control, start } }: { draft: WeighInDraft }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const step = STEP[useSettings().units];
  const { field } = useController({ control, name: 'weight' });
  if (start === null) return null;
  const middle = Math.round(start / step) * step;
  const range = {
    min: roundTo(middle - SLIDER_STEPS * step, 1),
    max: roundTo(middle + SLIDER_STEPS * step, 1),
    step,
  };
  return (
    <Slider
      key={middle}
      label={t('bodyweight.adjust')}
      range={range}
      value={clamp(numberReadings(field.value)[0] ?? start, range)}
      onChange={(value) => field.onChange(format.editable(value))}
    />
  );
}
