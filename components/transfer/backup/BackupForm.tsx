import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Divider, ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useBackup, useLastBackup } from '@/hooks/transfer/use-backup';
import { useBackupDate } from '@/hooks/transfer/use-backup-date';
import { newBackupSchema } from '@/src/validators/backup';
import { SECRET_INPUT } from './secret-input';
import { TaskStatus } from './TaskStatus';

export function BackupForm(): ReactElement {
  const { t } = useTranslation();
  const { task, saved, start } = useBackup();
  const lastBackup = useBackupDate(useLastBackup());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newBackupSchema),
    defaultValues: { encrypt: false, passphrase: '', repeated: '' },
  });
  const encrypt = useController({ control, name: 'encrypt' }).field;
  return (
    <Card flush>
      <ListRow title={t('backup.last')} subtitle={lastBackup} />
      <Divider />
      <SwitchRow
        title={t('backup.encrypt')}
        subtitle={t(encrypt.value ? 'backup.encryptOn' : 'backup.encryptOff')}
        value={encrypt.value}
        onChange={encrypt.onChange}
      />
      <View className="gap-3 px-4 pb-4 pt-1">
        {encrypt.value && (
          <>
            <FormField control={control} name="passphrase" label={t('backup.passphrase')} {...SECRET_INPUT} />
            <FormField
              control={control}
              name="repeated"
              label={t('backup.repeatPassphrase')}
              {...SECRET_INPUT}
            />
          </>
        )}
        {task.failure && <TaskStatus task={task} />}
        {saved && (
          <View role="status" className="gap-3">
            <Notice hue="success" icon={Check} text={t('backup.saved', { name: saved.name })} />
            {saved.missingPhotos > 0 && (
              <Notice text={t('backup.missingPhotos', { count: saved.missingPhotos })} />
            )}
          </View>
        )}
        <Button title={t('backup.create')} onPress={handleSubmit(start)} />
      </View>
      {task.progress && (
        <Sheet title={t('backup.creating')} onClose={task.cancel}>
          <TaskStatus task={task} />
          <Button title={t('common.cancel')} variant="secondary" onPress={task.cancel} />
        </Sheet>
      )}
    </Card>
  );
}
