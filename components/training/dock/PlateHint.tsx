import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { LiftRules } from '@/hooks/training/use-lift-rules';
import { useFormat } from '@/hooks/ui/use-format';
import { loadBar } from '@/src/utils/training/plates';
import { fromKg, toKg } from '@/src/utils/units';

export const PlateHint = memo(function PlateHint({
  weightKg,
  rules: { unit, plates },
}: {
  weightKg: number | null;
  rules: LiftRules;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (weightKg === null) return null;
  const wanted = fromKg(weightKg, unit);
  const { total, perSide } = loadBar(wanted, plates);
  const loading =
    perSide.length > 0
      ? t('workout.plates.perSide', { plates: perSide.map((plate) => format.number(plate, 3)).join(' + ') })
      : t('workout.plates.emptyBar');
  const exact = Math.abs(total - wanted) < 0.01;
  return (
    <Text
      variant="caption"
      tone={exact ? 'muted' : 'accent'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      className="-mb-2 -mt-1 px-1"
    >
      {exact
        ? loading
        : t('workout.plates.nearest', { total: format.weight(toKg(total, unit), unit), plates: loading })}
    </Text>
  );
});
