import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { saveDrinkSettings, useDrinkSettings } from '@/hooks/nutrition/intake/use-drink-settings';
import { useFormat } from '@/hooks/ui/use-format';
import type { DrinkKind } from '@/src/types/intake';
import { DRINKS } from '@/src/utils/nutrition/intake-amounts';
import { drinkSettingsSchema } from '@/src/validators/intake';

const AMOUNT_FIELDS = ['first', 'second', 'third'] as const;

export function DrinkSettingsSheet({
  kind,
  onClose,
}: {
  kind: DrinkKind;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDrinkSettings(kind);
  const { unit, targetKind } = DRINKS[kind];
  const shown = (index: number): string => format.editable(query.data?.quickAmounts[index] ?? null);
  const form = useForm({
    resolver: zodResolver(drinkSettingsSchema(kind)),
    values: {
      target: format.editable(query.data?.target ?? null),
      first: shown(0),
      second: shown(1),
      third: shown(2),
    },
  });
  const save = form.handleSubmit(async (settings) => {
    if ((await saveDrinkSettings(kind, settings)).ok) onClose();
  });
  return (
    <Sheet
      title={t(`intake.drinkSettings.${kind}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <FormField
              control={form.control}
              name="target"
              label={t(`intake.${targetKind}In`, { unit })}
              hint={t('intake.drinkSettings.targetHint')}
              numeric="whole"
            />
            <View className="flex-row gap-2">
              {AMOUNT_FIELDS.map((name, index) => (
                <FormField
                  key={name}
                  control={form.control}
                  name={name}
                  label={t('intake.drinkSettings.amount', { position: index + 1 })}
                  numeric="whole"
                  className="flex-1"
                />
              ))}
            </View>
            <Text variant="caption" tone="muted">
              {t('intake.drinkSettings.amountHint', { unit })}
            </Text>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
