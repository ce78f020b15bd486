import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider, SwitchRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { deletePlan, savePlan } from '@/hooks/training/use-programme';
import { openShare } from '@/hooks/transfer/open-share';
import { showUndo } from '@/hooks/ui/use-toast';
import type { Plan, Programme } from '@/src/types/routines';
import { byId } from '@/src/utils/collections';
import { upcomingRoutineIds } from '@/src/utils/training/plan-order';
import { PlanSheet } from './PlanSheet';

export function PlanCard({ plan, programme }: { plan: Plan; programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const routines = byId(programme.routines);
  const [nextId] = upcomingRoutineIds(plan, programme.lastDone);
  const remove = async (): Promise<void> => {
    if ((await deletePlan(plan.id)).ok)
      showUndo(t('routines.plans.deleted', { name: plan.name }), () => savePlan(plan, plan.id));
  };
  return (
    <Card flush testID="plan-card">
      <View className="flex-row items-center pl-4 pr-1 pt-1">
        <Text role="heading" variant="heading" className="flex-1 py-2">
          {plan.name}
        </Text>
        <MenuButton
          title={plan.name}
          items={[
            { title: t('common.edit'), icon: Pencil, onPress: () => setEditing(true) },
            plan.routineIds.length > 0 && {
              title: t('sharing.share'),
              icon: Share,
              onPress: () => openShare('plan', plan.id),
            },
            { title: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
          ]}
        />
      </View>
      <View className="gap-1.5 px-4 pb-3">
        {plan.routineIds.map((id, index) => (
          <View key={id} className="flex-row items-center gap-3">
            <Text variant="smallStrong" tone="muted" tabular>
              {index + 1}
            </Text>
            <Text className="flex-1">{routines[id]!.name}</Text>
            {plan.active && id === nextId && <Chip hue="primary" text={t('routines.plans.next')} />}
          </View>
        ))}
        {!nextId && <Text tone="muted">{t('routines.plans.noRoutines')}</Text>}
      </View>
      <Divider />
      <SwitchRow
        title={t('routines.plans.follow')}
        value={plan.active}
        onChange={(active) => savePlan({ ...plan, active }, plan.id)}
      />
      {editing && <PlanSheet programme={programme} plan={plan} onClose={() => setEditing(false)} />}
    </Card>
  );
}
