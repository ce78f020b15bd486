import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { Text } from '@/components/ui/Text';
import type { Hue } from '@/constants/colors';
import type { MuscleGroup } from '@/constants/muscles';
import { useSettings } from '@/hooks/settings/use-settings';
import { usePalette } from '@/hooks/ui/use-palette';
import type { MuscleRecovery } from '@/src/types/stats';
import { BAND_FLOORS, bandOf, READINESS_BANDS, type ReadinessBand } from '@/src/utils/stats/recovery';

const SHAPES: Record<MuscleGroup, Slug[]> = {
  chest: ['chest'],
  back: ['upper-back', 'trapezius'],
  lower_back: ['lower-back'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearms: ['forearm'],
  abs: ['abs', 'obliques'],
  glutes: ['gluteal'],
  quads: ['quadriceps'],
  hamstrings: ['hamstring'],
  adductors: ['adductors'],
  calves: ['calves', 'tibialis'],
  neck: ['neck'],
};

/** The library paints these in fixed colours unless it is given one. */
const OTHER_SHAPES: Slug[] = ['head', 'hair', 'hands', 'knees', 'ankles', 'feet'];

export const BAND_HUES: Record<ReadinessBand, Hue> = {
  ready: 'success',
  recovering: 'accent',
  tired: 'primary',
};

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
  /** Each figure is 200 by 400 at 1. */
  scale: number;
  onPress: (group: MuscleGroup) => void;
}

/** Front and back. Screen readers get the same from the text and list beside it. */
export const BodyMap = memo(function BodyMap({ muscles, scale, onPress }: BodyMapProps): ReactElement {
  const palette = usePalette();
  const { sex } = useSettings();
  const shapes = [
    ...muscles.flatMap(({ group, readiness }) =>
      SHAPES[group].map((slug) => ({ slug, group, color: palette[BAND_HUES[bandOf(readiness)]] })),
    ),
    ...OTHER_SHAPES.map((slug) => ({ slug, group: null, color: palette.border })),
  ];
  return (
    <View aria-hidden className="gap-2">
      <View className="flex-row justify-evenly">
        {(['front', 'back'] as const).map((side) => (
          <Body
            key={side}
            side={side}
            gender={sex ?? 'male'}
            data={shapes}
            scale={scale}
            border={palette.border}
            onBodyPartPress={({ slug }) => {
              const group = shapes.find((shape) => shape.slug === slug)?.group;
              if (group) onPress(group);
            }}
          />
        ))}
      </View>
      <Legend />
    </View>
  );
});
