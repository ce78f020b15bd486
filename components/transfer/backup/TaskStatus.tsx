import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { BackupTask } from '@/hooks/transfer/use-backup-task';
import { translateMessage } from '@/src/i18n/i18n';

/** How far the work is, or why it failed. */
export function TaskStatus({ task: { progress, failure } }: { task: BackupTask }): ReactElement | null {
  const { t } = useTranslation();
  if (failure) {
    return (
      <View role="alert">
        <Notice hue="danger" icon={TriangleAlert} text={translateMessage(failure)} />
      </View>
    );
  }
  if (!progress) return null;
  const step = t(`backup.steps.${progress.step}`);
  return (
    <View className="gap-2 py-2">
      <Text variant="smallStrong">{step}</Text>
      <ProgressBar key={step} label={step} share={progress.share} height={8} />
      <Text variant="caption" tone="muted">
        {t('backup.keepOpen')}
      </Text>
    </View>
  );
}
