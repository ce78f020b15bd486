import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { typedBarcodeSchema } from '@/src/validators/food-label';

export function BarcodeEntry({ onSubmit }: { onSubmit: (barcode: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedBarcodeSchema),
    defaultValues: { barcode: '' },
  });
  const submit = handleSubmit(({ barcode }) => {
    Keyboard.dismiss();
    onSubmit(barcode);
  });
  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name="barcode"
        label={t('foods.scan.type')}
        numeric="whole"
        enterKeyHint="search"
        onSubmitEditing={() => submit()}
      />
      <Button title={t('foods.scan.lookUp')} size="small" onPress={submit} />
    </Card>
  );
}
