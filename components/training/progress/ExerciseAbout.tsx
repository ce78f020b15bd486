import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import type { DescribedExercise } from '@/src/types/history';
import { ExercisePreferences } from './ExercisePreferences';

function Muscles({
  kind,
  ids,
}: {
  kind: 'primary' | 'secondary';
  ids: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const muscleName = useMuscleName();
  if (ids.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="muted">
        {t(`history.exercise.${kind}`)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {ids.map((id) => (
          <Chip key={id} hue={kind} text={muscleName(id)} />
        ))}
      </View>
    </View>
  );
}

export function ExerciseAbout({ exercise }: { exercise: DescribedExercise }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ExercisePreferences exercise={exercise} />
      <Card className="gap-3">
        <View>
          <Text variant="strong">{t(`exercises.equipment.${exercise.equipment}`)}</Text>
          <Text variant="small" tone="muted">
            {t(`exercises.tracking.${exercise.tracking}`)}
          </Text>
        </View>
        <Muscles kind="primary" ids={exercise.primaryMuscles} />
        <Muscles kind="secondary" ids={exercise.secondaryMuscles} />
      </Card>
      {exercise.instructions ? (
        <>
          <SectionLabel title={t('history.exercise.instructions')} />
          <Card>
            <Text>{exercise.instructions}</Text>
          </Card>
        </>
      ) : null}
      {exercise.source === 'custom' && (
        <RowGroup>
          <ListRow
            icon={Pencil}
            title={t('history.exercise.edit')}
            onPress={() => router.navigate({ pathname: '/exercises/edit', params: { id: exercise.id } })}
          />
        </RowGroup>
      )}
    </>
  );
}
