import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import type { Instant } from '@/src/types/core';
import { localDateOf, minuteOfDay } from '@/src/utils/local-day';

/** Words when a backup was made. It takes what `useLastBackup` returns. */
export function useBackupDate(at: Instant | null | undefined): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (at === undefined) return '';
  if (at === null) return t('backup.never');
  return `${format.date(localDateOf(at), 'dayMonthYear')}, ${format.time(minuteOfDay(at))}`;
}
