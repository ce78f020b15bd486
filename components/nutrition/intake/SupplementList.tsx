import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { BUILT_IN_SUPPLEMENTS, type SupplementPlan } from '@/src/types/intake';

export function SupplementList({ plans }: { plans: SupplementPlan[] }): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const unused = BUILT_IN_SUPPLEMENTS.filter((id) => !plans.some(({ supplementId }) => supplementId === id));
  const active = plans.filter((plan) => !plan.archived);
  const archived = plans.filter((plan) => plan.archived);
  const row = (plan: SupplementPlan): ReactElement => (
    <ListRow
      key={plan.supplementId}
      title={text.name(plan)}
      subtitle={text.summary(plan)}
      onPress={() => router.navigate(`/supplements/${plan.supplementId}`)}
    />
  );
  return (
    <>
      {active.length === 0 && <Notice text={t('intake.list.hint')} />}
      {active.length + unused.length > 0 && (
        <RowGroup>
          {active.map(row)}
          {unused.map((id) => (
            <ListRow
              key={id}
              title={t(`intake.${id}`)}
              subtitle={t('intake.list.builtIn')}
              onPress={() => router.navigate(`/supplements/edit?id=${id}`)}
            />
          ))}
        </RowGroup>
      )}
      {archived.length > 0 && (
        <>
          <SectionLabel title={t('intake.list.archived')} />
          <RowGroup>{archived.map(row)}</RowGroup>
        </>
      )}
    </>
  );
}
