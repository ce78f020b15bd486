import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormat } from '@/hooks/ui/use-format';
import type { CatalogProgress } from '@/src/types/catalogs';

/** Receiving takes most of the time. */
const RECEIVING_SHARE = 0.8;

function shareOf(progress: CatalogProgress): number {
  if (progress.step === 'receiving')
    return progress.size ? (RECEIVING_SHARE * progress.bytes) / progress.size : 0;
  if (progress.step === 'installing') return RECEIVING_SHARE + (1 - RECEIVING_SHARE) * progress.share;
  return progress.step === 'checking' ? RECEIVING_SHARE : 0;
}

export function InstallProgress({
  progress,
  cancel,
}: {
  progress: CatalogProgress;
  cancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const megabytes = (bytes: number): string => format.number(bytes / 1e6, 1);
  const status =
    progress.step === 'receiving'
      ? t(progress.size ? 'catalogs.steps.receivingOf' : 'catalogs.steps.receiving', {
          done: megabytes(progress.bytes),
          size: megabytes(progress.size ?? 0),
        })
      : t(`catalogs.steps.${progress.step}`);
  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="smallStrong" tabular className="flex-1">
          {status}
        </Text>
        <TextButton title={t('common.cancel')} onPress={cancel} />
      </View>
      <ProgressBar label={status} share={shareOf(progress)} height={8} />
    </View>
  );
}
