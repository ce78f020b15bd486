import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { STARTER_PLANS, type StarterPlan } from '@/constants/starter-plans';
import { addStarterPlan } from '@/hooks/training/use-programme';

export function StarterPlans(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('routines.starters.title')} />
      <RowGroup>
        {(Object.keys(STARTER_PLANS) as StarterPlan[]).map((plan) => (
          <ListRow
            key={plan}
            icon={Plus}
            title={t(`routines.starters.plans.${plan}`)}
            subtitle={t(`routines.starters.summaries.${plan}`)}
            label={t('routines.plans.add', { name: t(`routines.starters.plans.${plan}`) })}
            chevron={false}
            onPress={() => addStarterPlan(plan)}
          />
        ))}
      </RowGroup>
    </>
  );
}
