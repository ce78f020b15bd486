import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { addressOf, startDownload } from '@/hooks/settings/use-catalogs';
import type { CatalogId } from '@/src/types/catalogs';
import { addressSchema } from '@/src/validators/catalogs';

export function AddressSheet({ id, onClose }: { id: CatalogId; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(addressSchema), defaultValues: { address: addressOf(id) } });
  const download = form.handleSubmit(({ address }) => {
    startDownload(id, address);
    onClose();
  });
  return (
    <Sheet
      title={t('catalogs.otherAddress')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('catalogs.download')} onPress={download} />}
    >
      <FormField
        control={form.control}
        name="address"
        label={t('catalogs.address')}
        hint={t('catalogs.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </Sheet>
  );
}
