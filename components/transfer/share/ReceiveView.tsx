import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useReceive } from '@/hooks/transfer/use-receive';
import { translateMessage } from '@/src/i18n/i18n';
import { ReceivePreview } from './ReceivePreview';

export function ReceiveView({ linkData }: { linkData: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { received, error, readText, readFile, clear } = useReceive(linkData);
  if (received) return <ReceivePreview received={received} onCancel={clear} />;
  const edit = (typed: string): void => {
    setText(typed);
    clear();
  };
  return (
    <Screen
      title={t('sharing.receive.title')}
      footer={<Button title={t('sharing.receive.preview')} onPress={() => readText(text)} />}
    >
      <Text tone="muted">{t('sharing.receive.intro')}</Text>
      <TextField
        label={t('sharing.receive.field')}
        value={text}
        onChangeText={edit}
        error={error && translateMessage(error)}
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button title={t('sharing.receive.chooseFile')} icon={FolderOpen} variant="tinted" onPress={readFile} />
    </Screen>
  );
}
