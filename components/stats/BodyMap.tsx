import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { Hue } from '@/constants/colors';
import type { MuscleGroup } from '@/constants/muscles';
import { useSettings } from '@/hooks/settings/use-settings';
import { usePalette } from '@/hooks/ui/use-palette';
import type { MuscleRecovery } from '@/src/types/stats';
import { BAND_FLOORS, bandOf, READINESS_BANDS, type ReadinessBand } from '@/src/utils/stats/recovery';
import { figuresOf } from './body-figures';

export const BAND_HUES: Record<ReadinessBand, Hue> = {
  ready: 'success',
  recovering: 'accent',
  tired: 'primary',
};

/** In the drawing's units. An unseen outline lets a tap between two halves of a muscle count. */
const TAP_MARGIN = 20;

function Legend(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {READINESS_BANDS.map((band) => (
        <View key={band} className="flex-row items-center gap-1.5">
          <View className="h-3 w-3 rounded-full" style={{ backgroundColor: palette[BAND_HUES[band]] }} />
          <Text variant="caption" tone="muted">
            {t(`stats.recovery.bands.${band}`)}
            {BAND_FLOORS[band] > 0 && ` ≥\u00a0${t('stats.percent', { value: BAND_FLOORS[band] })}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface BodyMapProps {
  muscles: readonly MuscleRecovery[];
  /** The two figures together are as wide as they are high. */
  height: number;
  onPress: (group: MuscleGroup) => void;
}

/** Front and back. Screen readers get the same from the text and list beside it. */
export const BodyMap = memo(function BodyMap({ muscles, height, onPress }: BodyMapProps): ReactElement {
  const palette = usePalette();
  const { sex } = useSettings();
  const colors = new Map(
    muscles.map(({ group, readiness }) => [group, palette[BAND_HUES[bandOf(readiness)]]]),
  );
  return (
    <View aria-hidden className="gap-2">
      <View className="flex-row justify-evenly">
        {figuresOf(sex ?? 'male').map(({ viewBox, shapes }) => (
          <Svg key={viewBox} viewBox={viewBox} width={height / 2} height={height}>
            {shapes.map(({ group, outline }) =>
              group ? (
                <Path
                  key={group}
                  id={group}
                  d={outline}
                  fill={colors.get(group)}
                  stroke="transparent"
                  strokeWidth={TAP_MARGIN}
                  onPress={() => onPress(group)}
                />
              ) : (
                <Path key="rest" d={outline} fill={palette.border} />
              ),
            )}
          </Svg>
        ))}
      </View>
      <Legend />
    </View>
  );
});
