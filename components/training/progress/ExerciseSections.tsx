import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { DescribedExercise } from '@/src/types/history';
import { ExerciseAbout } from './ExerciseAbout';
import { ExerciseProgress } from './ExerciseProgress';
import { AllPastLifts } from './PastLifts';

const SECTIONS = ['progress', 'workouts', 'about'] as const;

export function ExerciseSections({ exercise }: { exercise: DescribedExercise }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('progress');
  return (
    <>
      <View className="gap-3 px-4 pb-3 pt-4">
        <Text role="heading" variant="title" numberOfLines={3}>
          {text.exercise(exercise)}
        </Text>
        <Segments
          label={t('history.exercise.sections')}
          options={SECTIONS.map((value) => ({ value, label: t(`history.exercise.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'workouts' ? (
        <AllPastLifts exercise={exercise} />
      ) : (
        <ScrollView key={section} tabIndex={0}>
          <View className="gap-3 px-4 pb-4">
            {section === 'progress' ? (
              <ExerciseProgress exercise={exercise} />
            ) : (
              <ExerciseAbout exercise={exercise} />
            )}
          </View>
        </ScrollView>
      )}
    </>
  );
}
