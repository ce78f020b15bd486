import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import type { SetEntry } from '@/hooks/training/use-set-entry';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-palette';
import { clamp } from '@/src/utils/units';

/** The part of each scale that lifters use, with room for a thumb. The leftmost notch means unrated. */
const SLIDER_RANGES = { rpe: { min: 5.5, max: 10, step: 0.5 }, rir: { min: -1, max: 5, step: 1 } };

function EffortExplainer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('workout.effort.explain')} onClose={onClose}>
      <Text variant="small">{t('workout.effort.intro')}</Text>
      <RowGroup>
        {([0, 1, 2, 3, 4] as const).map((reserve) => (
          <ListRow
            key={reserve}
            title={`RPE ${10 - reserve} · RIR ${reserve}`}
            subtitle={t(`workout.effort.levels.rir${reserve}`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface EffortRowProps extends Pick<SetEntry, 'type' | 'settle' | 'rate'> {
  value: number | null;
  text: string;
  error: string | undefined;
}

export const EffortRow = memo(function EffortRow({
  value,
  text,
  error,
  type,
  settle,
  rate,
}: EffortRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { effortScale: scale } = useSettings();
  const [dragged, setDragged] = useState<number | null>(null);
  const [explaining, setExplaining] = useState(false);
  const range = SLIDER_RANGES[scale];
  const ratingAt = (notch: number): number | null => (notch === range.min ? null : notch);
  const other = scale === 'rpe' ? 'rir' : 'rpe';
  const name = scale.toUpperCase();
  const release = (notch: number): void => {
    rate(scale, ratingAt(notch));
    setDragged(null);
  };
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <TextButton
          title={name}
          label={t('workout.effort.switchTo', { scale: other.toUpperCase() })}
          icon={ArrowLeftRight}
          tone="secondary"
          onPress={() => changeSettings({ effortScale: other })}
        />
        <Slider
          key={scale}
          label={t('workout.effort.slider', { scale: name })}
          range={range}
          value={clamp(value ?? range.min, range)}
          onChange={setDragged}
          onRelease={release}
        />
        <TextInput
          aria-label={name}
          value={dragged === null ? text : format.editable(ratingAt(dragged))}
          placeholder="–"
          placeholderTextColor={usePalette().muted}
          inputMode="decimal"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          onChangeText={(typed) => type(scale, typed)}
          onBlur={() => settle(scale)}
          className={`ml-2 h-touch w-[52px] rounded-xl border bg-page p-0 text-center font-bold text-[16px] text-body ${error ? 'border-danger' : 'border-border'}`}
        />
        <IconButton
          icon={CircleHelp}
          label={t('workout.effort.explain')}
          onPress={() => setExplaining(true)}
        />
      </View>
      {error ? <FieldError text={`${name}: ${error}`} /> : null}
      {explaining && <EffortExplainer onClose={() => setExplaining(false)} />}
    </View>
  );
});
