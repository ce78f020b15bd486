import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { acceptUnknownKcal } from '@/hooks/nutrition/diary/use-diary';
import { useFormat } from '@/hooks/ui/use-format';
import { MACROS, type FoodEntry, type MainNutrient } from '@/src/types/diary';
import { quickAddSchema, type QuickAdd } from '@/src/validators/diary';

interface QuickAddSheetProps {
  /** The entry being edited. */
  entry?: FoodEntry;
  /** Something in `children` has changed. */
  dirty?: boolean;
  children?: ReactNode;
  /** Resolves to whether it was stored. */
  onSave: (values: QuickAdd) => Promise<boolean>;
  onClose: () => void;
}

export function QuickAddSheet({ entry, dirty, children, onSave, onClose }: QuickAddSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = (key: MainNutrient): string => format.editable(entry?.[key] ?? null);
  const form = useForm({
    resolver: zodResolver(quickAddSchema),
    defaultValues: {
      name: entry?.name ?? '',
      kcal: shown('kcal'),
      protein: shown('protein'),
      carbs: shown('carbs'),
      fat: shown('fat'),
    },
  });
  const save = async (values: QuickAdd): Promise<void> => {
    const name = values.name || t('diary.quick.title');
    if (values.kcal === null && !(await acceptUnknownKcal(name))) return;
    if (await onSave({ ...values, name })) onClose();
  };
  return (
    <Sheet
      title={t('diary.quick.title')}
      dirty={form.formState.isDirty || dirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      <FormField
        control={form.control}
        name="kcal"
        label={t('diary.nutrients.kcal')}
        numeric="decimal"
        autoFocus={!entry}
      />
      <View className="flex-row gap-3">
        {MACROS.map((macro) => (
          <FormField
            key={macro}
            control={form.control}
            name={macro}
            label={t(`diary.short.${macro}`)}
            placeholder="g"
            numeric="decimal"
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('diary.quick.hint')}
      </Text>
      <FormField control={form.control} name="name" label={t('diary.quick.name')} />
      {children}
    </Sheet>
  );
}
