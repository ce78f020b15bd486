import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useMealReview } from '@/hooks/nutrition/capture/use-meal-review';
import { goBack } from '@/hooks/ui/go-back';
import { showToast } from '@/hooks/ui/use-toast';
import { askToDiscard, useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { Suggestion } from '@/src/types/capture';
import type { MealSlot } from '@/src/types/diary';
import { MealSegments } from '../add/MealSegments';
import { SuggestionCard } from './SuggestionCard';

interface MealReviewProps {
  slot: MealSlot;
  suggestions: Suggestion[];
  onRetake: () => void;
}

export function MealReview({ slot, suggestions, onRetake }: MealReviewProps): ReactElement {
  const { t } = useTranslation();
  const { control, rows, remove, save } = useMealReview(suggestions);
  const [meal, setMeal] = useState(slot.meal);
  const empty = rows.length === 0;
  const releaseGuard = useUnsavedGuard(!empty);
  const leave = (): void => {
    releaseGuard();
    showToast(t('capture.review.saved', { count: rows.length }));
    goBack();
  };
  const retake = async (): Promise<void> => {
    if (empty || (await askToDiscard())) onRetake();
  };
  return (
    <Screen
      title={t('capture.review.title')}
      actions={<TextButton tone="onHeader" title={t('capture.review.again')} onPress={retake} />}
      footer={
        <Button title={t('common.save')} disabled={empty} onPress={() => save({ ...slot, meal }, leave)} />
      }
    >
      <MealSegments value={meal} onChange={setMeal} />
      <Notice text={t(empty ? 'capture.review.empty' : 'capture.review.estimates')} />
      {rows.map(({ id, suggestion }, index) => (
        <SuggestionCard
          key={id}
          control={control}
          index={index}
          suggestion={suggestion}
          onRemove={() => remove(index)}
        />
      ))}
    </Screen>
  );
}
