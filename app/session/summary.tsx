import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryView } from '@/components/training/summary/SummaryView';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useWorkoutSummary } from '@/hooks/training/use-workout-summary';

export default function SummaryRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useWorkoutSummary(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={t('workout.summary.title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            title={t('workout.summary.history')}
            variant="secondary"
            className="flex-1"
            onPress={() => router.replace('/history')}
          />
          <Button title={t('common.done')} className="flex-1" onPress={() => router.dismissTo('/')} />
        </View>
      }
    >
      <QueryView query={query}>{(summary) => <SummaryView summary={summary} />}</QueryView>
    </Screen>
  );
}
