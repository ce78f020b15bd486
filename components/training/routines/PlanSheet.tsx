import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanForm } from '@/hooks/training/use-plan-form';
import { savePlan } from '@/hooks/training/use-programme';
import type { Plan, Programme } from '@/src/types/routines';
import { PlanOrder } from './PlanOrder';

interface PlanSheetProps {
  programme: Programme;
  /** Without one, it creates a plan. */
  plan?: Plan;
  onClose: () => void;
}

export function PlanSheet({ programme, plan, onClose }: PlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = usePlanForm(
    plan ?? { name: '', active: !programme.plans.some(({ active }) => active), routineIds: [] },
  );
  const active = useController({ control, name: 'active' }).field;
  const save = handleSubmit(async (draft) => {
    if ((await savePlan(draft, plan?.id)).ok) onClose();
  });
  return (
    <Sheet
      title={t(plan ? 'routines.plans.edit' : 'routines.plans.new')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('common.name')} />
      <PlanOrder control={control} routines={programme.routines} />
      <RowGroup>
        <SwitchRow
          title={t('routines.plans.follow')}
          subtitle={t('routines.plans.followHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </RowGroup>
    </Sheet>
  );
}
