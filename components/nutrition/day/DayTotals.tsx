import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import { MACROS, type DiaryDay } from '@/src/types/diary';
import { totalOf, type Total } from '@/src/utils/nutrition/nutrient-sums';

const HUES = { protein: 'secondary', carbs: 'success', fat: 'accent' } as const;

function MacroColumn({
  macro,
  total,
  target,
}: {
  macro: keyof typeof HUES;
  total: Total;
  target?: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const eaten = total.value ?? 0;
  const shown = total.value === null ? '–' : `${total.missing > 0 ? '≥' : ''}${format.number(eaten)}`;
  return (
    <View className="flex-1 gap-1">
      <Text variant="label" tone="muted" numberOfLines={1}>
        {t(`diary.short.${macro}`)}
      </Text>
      <Text variant="smallStrong" tabular>
        {target === undefined ? `${shown} g` : `${shown} / ${format.number(target)} g`}
      </Text>
      {target !== undefined && (
        <>
          <ProgressBar label={t(`diary.nutrients.${macro}`)} share={eaten / target} hue={HUES[macro]} />
          <Text variant="caption" tone="muted" tabular>
            {t(Math.round(eaten) > target ? 'diary.day.gramsOver' : 'diary.day.gramsLeft', {
              grams: format.number(Math.abs(target - Math.round(eaten))),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

export const DayTotals = memo(function DayTotals({
  day: { date, meals, targets },
  today,
}: {
  day: DiaryDay;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useDiaryText();
  const entries = meals.flatMap((meal) => meal.entries);
  const kcal = totalOf(entries, 'kcal');
  const eaten = Math.round(kcal.value ?? 0);
  const figure = format.number(targets ? Math.abs(targets.kcal - eaten) : eaten);
  const meaning = t(
    !targets ? 'diary.day.eaten' : eaten > targets.kcal ? 'diary.day.over' : 'diary.day.left',
  );
  const remark =
    entries.length === 0
      ? t(date === today ? 'diary.day.emptyToday' : 'diary.day.empty')
      : kcal.missing > 0
        ? t('diary.day.withoutKcal', { count: kcal.missing })
        : '';
  const spoken = [
    `${figure} ${meaning}`,
    ...MACROS.map(
      (macro) => `${t(`diary.nutrients.${macro}`)} ${text.total(macro, totalOf(entries, macro))}`,
    ),
    remark,
    t('diary.day.details'),
  ];
  return (
    <Card flush testID={`day-totals-${date}`}>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        haptic="select"
        onPress={() => router.navigate({ pathname: '/food/day', params: { date } })}
        className="gap-2.5 px-4 py-3"
      >
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="hero" tabular>
            {figure}
          </Text>
          <Text variant="smallStrong" tone="muted" className="grow">
            {meaning}
          </Text>
          <View className="-mr-1 flex-row items-center gap-1 self-center">
            {targets && (
              <Text
                variant="smallStrong"
                tone="muted"
                tabular
              >{`${format.number(eaten)} / ${format.number(targets.kcal)}`}</Text>
            )}
            <Icon glyph={ChevronRight} tone="muted" size={18} />
          </View>
        </View>
        {targets && <ProgressBar label={t('diary.nutrients.kcal')} share={eaten / targets.kcal} height={8} />}
        <View className="flex-row gap-3">
          {MACROS.map((macro) => (
            <MacroColumn
              key={macro}
              macro={macro}
              total={totalOf(entries, macro)}
              target={targets?.[macro]}
            />
          ))}
        </View>
        {remark !== '' && (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        )}
      </Touchable>
      {!targets && date >= today && (
        <TextButton
          title={t('diary.day.setTargets')}
          onPress={() => router.navigate('/food/targets')}
          className="border-t border-border"
        />
      )}
    </Card>
  );
});
