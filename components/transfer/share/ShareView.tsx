import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useOutline } from '@/hooks/transfer/use-outline';
import { copyShare, sendShareFile } from '@/hooks/transfer/use-share';
import { SHARE_FORMS, type Parcel, type ShareForm } from '@/src/types/share';
import { OutlineList } from './OutlineList';

export function ShareView({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const [form, setForm] = useState<ShareForm>('link');
  const outline = useOutline(parcel);
  const outgoing = { parcel, outline, form };
  return (
    <Screen
      title={t(`sharing.titles.${parcel.kind}`)}
      scroll={false}
      footer={
        <>
          {form !== 'link' && (
            <Button
              title={t('sharing.sendFile')}
              icon={Share}
              variant="tinted"
              onPress={() => sendShareFile(outgoing)}
            />
          )}
          <Button title={t(`sharing.copy.${form}`)} icon={Copy} onPress={() => copyShare(outgoing)} />
        </>
      }
    >
      <OutlineList outline={outline}>
        <Segments
          label={t('sharing.form')}
          options={SHARE_FORMS.map((value) => ({ value, label: t(`sharing.forms.${value}`) }))}
          value={form}
          onChange={setForm}
        />
        <Text variant="small" tone="muted" className="px-1">
          {t(`sharing.hints.${form}`)}
        </Text>
      </OutlineList>
    </Screen>
  );
}
