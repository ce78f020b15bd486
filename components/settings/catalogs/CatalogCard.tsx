import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { installFromFile, startDownload, useInstall } from '@/hooks/settings/use-catalogs';
import { translateMessage } from '@/src/i18n/i18n';
import type { CatalogId } from '@/src/types/catalogs';
import { AddressSheet } from './AddressSheet';
import { InstallProgress } from './InstallProgress';

export function CatalogCard({ id, installed }: { id: CatalogId; installed: number }): ReactElement {
  const { t } = useTranslation();
  const { running, failure } = useInstall(id);
  const [editsAddress, setEditsAddress] = useState(false);
  const name = t(`catalogs.${id}.name`);
  const action = failure ? t('common.retry') : t(installed ? 'catalogs.update' : 'catalogs.download');
  const labelled = (title: string): { title: string; label: string } => ({
    title,
    label: `${title}, ${name}`,
  });
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {installed ? (
          <Chip text={t(`catalogs.${id}.installed`, { count: installed })} hue="success" icon={Check} />
        ) : (
          <Chip text={t(`catalogs.${id}.size`)} />
        )}
      </View>
      <Text variant="small">{t(`catalogs.${id}.about`)}</Text>
      {failure && (
        <Notice
          text={`${translateMessage(failure)} ${t('catalogs.unchanged')}`}
          hue="danger"
          icon={TriangleAlert}
        />
      )}
      {running ? (
        <InstallProgress {...running} />
      ) : (
        <View>
          <Button
            {...labelled(action)}
            icon={Download}
            size="small"
            variant={installed ? 'secondary' : 'primary'}
            onPress={() => startDownload(id)}
          />
          <View className="-mb-2 flex-row flex-wrap justify-around">
            <TextButton
              {...labelled(t('catalogs.chooseFile'))}
              icon={FolderOpen}
              onPress={() => installFromFile(id)}
            />
            <TextButton
              {...labelled(t('catalogs.otherAddress'))}
              icon={Link}
              onPress={() => setEditsAddress(true)}
            />
          </View>
        </View>
      )}
      <Divider />
      <Text variant="caption" tone="muted" selectable>
        {t(`catalogs.${id}.credit`)}
      </Text>
      {editsAddress && <AddressSheet id={id} onClose={() => setEditsAddress(false)} />}
    </Card>
  );
}
