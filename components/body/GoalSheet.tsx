import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { deleteGoal, saveGoal, useGoalForm } from '@/hooks/body/use-goals';
import { useSettings } from '@/hooks/settings/use-settings';
import { showUndo } from '@/hooks/ui/use-toast';
import { GOAL_KINDS, type Goal } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { PastDateField } from './PastDateField';

interface GoalSheetProps {
  /** The values to start at. */
  goal: Goal | null;
  /** The goal's own date edits it; any other adds one, and leaves the days before as they were. */
  fromDate: LocalDate;
  onClose: () => void;
}

export function GoalSheet({ goal, fromDate, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { units: unit } = useSettings();
  const { control, formState, handleSubmit } = useGoalForm(goal, fromDate);
  const kind = useController({ control, name: 'kind' }).field;
  const edited = goal?.fromDate === fromDate ? goal : null;
  const save = async (entered: Goal): Promise<void> => {
    if ((await saveGoal(entered, edited?.fromDate)).ok) onClose();
  };
  const remove = async (removed: Goal): Promise<void> => {
    if (!(await deleteGoal(removed.fromDate)).ok) return;
    onClose();
    showUndo(t('bodyweight.goal.deleted'), () => saveGoal(removed));
  };
  return (
    <Sheet
      title={t(edited ? 'bodyweight.goal.edit' : 'bodyweight.goal.set')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button title={t('common.save')} onPress={handleSubmit(save)} />
          {edited && <Button title={t('common.delete')} variant="ghost" onPress={() => remove(edited)} />}
        </>
      }
    >
      <Segments
        label={t('bodyweight.goal.title')}
        options={GOAL_KINDS.map((value) => ({ value, label: t(`bodyweight.goal.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Card className="gap-3">
        {kind.value !== 'hold' && (
          <View className="flex-row gap-3">
            <FormField
              control={control}
              name="rate"
              label={t('bodyweight.goal.rate', { unit })}
              numeric="decimal"
              className="flex-1"
            />
            <FormField
              control={control}
              name="target"
              label={t('bodyweight.goal.target', { unit })}
              placeholder={t('bodyweight.goal.optional')}
              numeric="decimal"
              className="flex-1"
            />
          </View>
        )}
        <PastDateField control={control} name="fromDate" label={t('bodyweight.goal.starts')} />
        {kind.value === 'lose' && (
          <Text variant="caption" tone="muted">
            {t('bodyweight.goal.capHint')}
          </Text>
        )}
      </Card>
    </Sheet>
  );
}
