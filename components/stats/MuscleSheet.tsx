import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MuscleGroup } from '@/constants/muscles';
import { useRecoveryText } from '@/hooks/stats/use-recovery-text';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { MuscleRecovery, Recovery } from '@/src/types/stats';
import { bandOf, sleepPoints } from '@/src/utils/stats/recovery';
import { BAND_HUES } from './BodyMap';

export function ShortNightNotice({ sleepMin }: Pick<Recovery, 'sleepMin'>): ReactElement | null {
  const text = useRecoveryText();
  return sleepMin !== null && sleepPoints(sleepMin) > 0 ? <Notice text={text.sleep(sleepMin)} /> : null;
}

function TiringLiftRow({ exercise, date, sets, secondary }: MuscleRecovery['lifts'][number]): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const when = [format.date(date), secondary && t('stats.recovery.secondary')];
  const described = sets.map((set) =>
    [text.set(set, exercise), text.effort(set), set.type !== 'working' && text.setType(set.type)]
      .filter(Boolean)
      .join(' · '),
  );
  return (
    <ListRow
      title={text.exercise(exercise)}
      subtitle={[when.filter(Boolean).join(' · '), ...described].join('\n')}
    />
  );
}

interface MuscleSheetProps extends Pick<Recovery, 'sleepMin'> {
  muscle: MuscleRecovery;
  onClose: () => void;
}

function MuscleSheet({
  muscle: { group, readiness, lifts },
  sleepMin,
  onClose,
}: MuscleSheetProps): ReactElement {
  const { t } = useTranslation();
  const text = useRecoveryText();
  return (
    <Sheet title={useMuscleName()(group)} onClose={onClose}>
      <Card className="gap-2">
        <Text variant="hero">
          {text.percent(readiness)} <Text tone="muted">{text.band(readiness)}</Text>
        </Text>
        <ProgressBar
          label={t('stats.recovery.readiness')}
          share={readiness / 100}
          hue={BAND_HUES[bandOf(readiness)]}
          height={8}
        />
      </Card>
      <ShortNightNotice sleepMin={sleepMin} />
      {lifts.length === 0 ? (
        <Text tone="muted">{t('stats.recovery.noSets')}</Text>
      ) : (
        <>
          <SectionLabel title={t('stats.recovery.behind')} />
          <RowGroup>
            {lifts.map((lift) => (
              <TiringLiftRow key={lift.id} {...lift} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

/** The sheet of one muscle, which is null while closed, and the function that opens it. */
export function useMuscleSheet({
  muscles,
  sleepMin,
}: Recovery): [ReactElement | null, (group: MuscleGroup) => void] {
  const [open, setOpen] = useState<MuscleGroup | null>(null);
  const muscle = muscles.find(({ group }) => group === open);
  const sheet = muscle ? (
    <MuscleSheet muscle={muscle} sleepMin={sleepMin} onClose={() => setOpen(null)} />
  ) : null;
  return [sheet, setOpen];
}
