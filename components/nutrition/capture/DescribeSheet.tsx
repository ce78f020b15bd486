import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDictation } from '@/hooks/nutrition/capture/use-dictation';
import { DESCRIPTION_MAX_LENGTH } from '@/src/validators/capture';

interface DescribeSheetProps {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

export function DescribeSheet({ text, onChange, onSubmit, onClose }: DescribeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, stop } = useDictation(text, onChange);
  const tooLong = text.length > DESCRIPTION_MAX_LENGTH;
  const submit = (): Promise<void> => {
    stop();
    return onSubmit();
  };
  const toggle =
    state === 'listening'
      ? { title: t('capture.describe.stop'), onPress: stop }
      : { title: t('capture.describe.speak'), onPress: start };
  return (
    <Sheet
      title={t('capture.describe.title')}
      dirty={text.trim() !== ''}
      onClose={onClose}
      footer={
        <Button title={t('capture.describe.analyze')} disabled={!text.trim() || tooLong} onPress={submit} />
      }
    >
      {state === 'denied' ? (
        <PermissionNotice text={t('capture.describe.denied')} />
      ) : (
        <Notice
          text={t(`capture.describe.${state}`)}
          icon={Mic}
          action={state === 'unavailable' ? undefined : toggle}
        />
      )}
      <TextField
        multiline
        label={t('capture.describe.label')}
        placeholder={t('capture.describe.example')}
        error={tooLong ? t('validation.tooLong', { max: DESCRIPTION_MAX_LENGTH }) : undefined}
        value={text}
        onChangeText={onChange}
        onFocus={stop}
      />
    </Sheet>
  );
}
