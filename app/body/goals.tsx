import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalHistory } from '@/components/body/GoalHistory';
import { GoalSheet } from '@/components/body/GoalSheet';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useGoals } from '@/hooks/body/use-goals';
import { useToday } from '@/hooks/ui/use-now';
import type { Goal } from '@/src/types/body';

export default function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState<{ goal: Goal | null } | null>(null);
  return (
    <Screen
      title={t('bodyweight.goal.all')}
      footer={<Button title={t('bodyweight.goal.set')} icon={Plus} onPress={() => setOpen({ goal: null })} />}
    >
      <QueryView query={useGoals()}>
        {(goals) => <GoalHistory goals={goals} onEdit={(goal) => setOpen({ goal })} />}
      </QueryView>
      {open && (
        <GoalSheet goal={open.goal} fromDate={open.goal?.fromDate ?? today} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}
