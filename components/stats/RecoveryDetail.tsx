import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useRecoveryText } from '@/hooks/stats/use-recovery-text';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import type { Recovery } from '@/src/types/stats';
import { hasRecentTraining } from '@/src/utils/stats/recovery';
import { BodyMap } from './BodyMap';
import { ShortNightNotice, useMuscleSheet } from './MuscleSheet';

const MAX_MAP_HEIGHT = 400;
const GUTTERS = 60;

export function RecoveryDetail({ recovery }: { recovery: Recovery }): ReactElement {
  const { t } = useTranslation();
  const text = useRecoveryText();
  const muscleName = useMuscleName();
  const { width } = useWindowDimensions();
  const [sheet, openMuscle] = useMuscleSheet(recovery);
  return (
    <>
      <Card>
        <BodyMap
          muscles={recovery.muscles}
          height={Math.min(MAX_MAP_HEIGHT, width - GUTTERS)}
          onPress={openMuscle}
        />
      </Card>
      <Notice text={t('stats.recovery.guidance')} />
      <ShortNightNotice sleepMin={recovery.sleepMin} />
      {!hasRecentTraining(recovery) && <Notice text={t('stats.recovery.empty')} />}
      <SectionLabel title={t('stats.recovery.muscles')} />
      <RowGroup>
        {recovery.muscles.map(({ group, readiness }) => (
          <ListRow
            key={group}
            title={muscleName(group)}
            value={`${text.band(readiness)} · ${text.percent(readiness)}`}
            onPress={() => openMuscle(group)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('stats.recovery.rule')}
      </Text>
      {sheet}
    </>
  );
}
