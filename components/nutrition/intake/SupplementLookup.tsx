import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSupplements } from '@/hooks/nutrition/intake/use-supplements';
import type { SupplementPlan } from '@/src/types/intake';

interface SupplementLookupProps {
  id: string;
  /** The screen for when no supplement has this id. */
  otherwise?: ReactElement;
  children: (plan: SupplementPlan) => ReactElement;
}

/** Shows a supplement's screen once it is loaded, and a plain one until then. */
export function SupplementLookup({ id, otherwise, children }: SupplementLookupProps): ReactElement {
  const { t } = useTranslation();
  const query = useSupplements();
  const plan = query.data?.find(({ supplementId }) => supplementId === id);
  if (plan) return children(plan);
  if (query.data && otherwise) return otherwise;
  return (
    <Screen title={t('intake.supplements')}>
      <QueryView query={query}>
        {() => <EmptyState icon={Pill} title={t('intake.detail.missing')} />}
      </QueryView>
    </Screen>
  );
}
