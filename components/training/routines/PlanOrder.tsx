import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { translateFieldError } from '@/src/i18n/i18n';
import type { PlanDraft } from '@/src/types/routines';
import type { Routine } from '@/src/types/training';
import { byId, moveItem } from '@/src/utils/collections';
import { toggled } from '@/src/utils/toggled';

export function PlanOrder({
  control,
  routines,
}: {
  control: Control<PlanDraft>;
  routines: Routine[];
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'routineIds' });
  const ids = field.value;
  const known = byId(routines);
  const available = routines.filter(({ id }) => !ids.includes(id));
  const row = ({ id, name }: Routine, index: number): ReactElement => (
    <View key={id} className="flex-row items-center py-1 pl-4 pr-1">
      <Text variant="strong" tone="primary" tabular className="pr-3">
        {index + 1}
      </Text>
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
      <IconButton
        icon={ArrowUp}
        label={t('routines.plans.moveUp', { name })}
        disabled={index === 0}
        onPress={() => field.onChange(moveItem(ids, index, index - 1))}
      />
      <IconButton
        icon={ArrowDown}
        label={t('routines.plans.moveDown', { name })}
        disabled={index === ids.length - 1}
        onPress={() => field.onChange(moveItem(ids, index, index + 1))}
      />
      <IconButton
        icon={X}
        label={t('routines.plans.remove', { name })}
        onPress={() => field.onChange(toggled(ids, id))}
      />
    </View>
  );
  return (
    <>
      <Field
        label={t('routines.plans.order')}
        error={translateFieldError(fieldState.error?.message)}
        hint={ids.length === 0 ? t('routines.plans.noRoutines') : undefined}
      >
        {ids.length > 0 && <RowGroup>{ids.map((id, index) => row(known[id]!, index))}</RowGroup>}
      </Field>
      {available.length > 0 && (
        <Field label={t('routines.plans.available')}>
          <RowGroup>
            {available.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                label={t('routines.plans.add', { name })}
                icon={Plus}
                chevron={false}
                onPress={() => field.onChange(toggled(ids, id))}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </>
  );
}
