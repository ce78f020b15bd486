import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanCard } from '@/components/training/routines/PlanCard';
import { PlanSheet } from '@/components/training/routines/PlanSheet';
import { StarterPlans } from '@/components/training/routines/StarterPlans';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProgramme } from '@/hooks/training/use-programme';

export default function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProgramme();
  const [creating, setCreating] = useState(false);
  return (
    <Screen
      title={t('routines.plans.title')}
      footer={
        Boolean(query.data?.routines.length) && (
          <Button title={t('routines.plans.new')} icon={Plus} onPress={() => setCreating(true)} />
        )
      }
    >
      <QueryView query={query}>
        {(programme) => (
          <>
            {programme.plans.length === 0 && (
              <EmptyState
                icon={ListOrdered}
                title={t('routines.plans.emptyTitle')}
                message={t('routines.plans.empty')}
              />
            )}
            {programme.plans.map((plan) => (
              <PlanCard key={plan.id} plan={plan} programme={programme} />
            ))}
            <StarterPlans />
            {creating && <PlanSheet programme={programme} onClose={() => setCreating(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
