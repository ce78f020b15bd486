import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBackupDate } from '@/hooks/transfer/use-backup-date';
import { useFormat } from '@/hooks/ui/use-format';
import { BACKUP_COUNTS, type BackupPreview } from '@/src/types/backup';

const ROW = 'flex-row items-center gap-2 px-4 py-2';
const FIGURE = 'w-[24%] text-right';

/** What the file holds, beside what it would replace. */
export function BackupContents({ createdAt, inFile, onDevice }: BackupPreview): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="strong">{t('backup.madeAt', { date: useBackupDate(createdAt) })}</Text>
      <RowGroup>
        <View aria-hidden className={`${ROW} justify-end`}>
          {[t('backup.onDevice'), t('backup.inFile')].map((title) => (
            <Text key={title} variant="caption" tone="muted" className={FIGURE}>
              {title}
            </Text>
          ))}
        </View>
        {BACKUP_COUNTS.map((kind) => {
          const name = t(`backup.counts.${kind}`);
          const [present, restored] = [format.number(onDevice[kind]), format.number(inFile[kind])];
          return (
            <View
              key={kind}
              accessible
              role="group"
              aria-label={t('backup.countRow', { name, present, restored })}
              className={ROW}
            >
              <Text variant="small" className="flex-1">
                {name}
              </Text>
              <Text variant="small" tone="muted" tabular className={FIGURE}>
                {present}
              </Text>
              <Text variant="smallStrong" tabular className={FIGURE}>
                {restored}
              </Text>
            </View>
          );
        })}
      </RowGroup>
      <Text variant="small">{t('backup.replaces')}</Text>
    </>
  );
}
