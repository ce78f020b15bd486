import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import type { Restore } from '@/hooks/transfer/use-restore';
import { unlockSchema } from '@/src/validators/backup';
import { BackupContents } from './BackupContents';
import { SECRET_INPUT } from './secret-input';
import { TaskStatus } from './TaskStatus';

export function RestoreSheet({ task, locked, question, chooseFile, unlock, close }: Restore): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(unlockSchema), defaultValues: { passphrase: '' } });
  const submit = form.handleSubmit(({ passphrase }) => void unlock(passphrase));
  const sheet = { title: t('backup.restore'), onClose: close };

  if (question) {
    return (
      <Sheet
        {...sheet}
        footer={
          <Button title={t('backup.confirmRestore')} variant="danger" onPress={() => question.answer(true)} />
        }
      >
        <BackupContents {...question.preview} />
      </Sheet>
    );
  }
  const asking = locked && !task.progress;
  const footer = asking ? (
    <Button title={t('backup.unlock')} onPress={submit} />
  ) : (
    task.failure && (
      <Button title={t('backup.otherFile')} variant="secondary" onPress={() => void chooseFile()} />
    )
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {asking && (
        <FormField
          control={form.control}
          name="passphrase"
          label={t('backup.passphrase')}
          hint={t('backup.locked')}
          autoFocus
          onSubmitEditing={() => void submit()}
          {...SECRET_INPUT}
        />
      )}
      <TaskStatus task={task} />
    </Sheet>
  );
}
