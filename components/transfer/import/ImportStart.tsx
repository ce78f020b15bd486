import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ImportFile } from '@/hooks/transfer/use-import-file';
import { PastImports } from './PastImports';

export function ImportStart({ file }: { file: ImportFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          title={t(file.isReading ? 'imports.intro.reading' : 'imports.intro.choose')}
          onPress={file.choose}
        />
      }
    >
      <EmptyState icon={FileUp} title={t('imports.intro.title')} message={t('imports.intro.message')} />
      {file.refusal ? (
        <View role="alert">
          <Notice hue="danger" icon={TriangleAlert} text={file.refusal} />
        </View>
      ) : null}
      {file.source?.kind === 'shared' && (
        <Notice
          text={t('imports.shared')}
          action={{ title: t('imports.openShared'), onPress: () => router.navigate('/transfer/receive') }}
        />
      )}
      <PastImports />
    </Screen>
  );
}
