import { useSyncExternalStore } from 'react';
import { i18n } from '@/src/i18n/i18n';
import { formatterFor, type Formatter } from '@/src/utils/format';

function onLanguageChange(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

/** Far cheaper to mount than `useTranslation`, which matters in rows and calendar days. */
export function useFormat(): Formatter {
  return formatterFor(useSyncExternalStore(onLanguageChange, () => i18n.language));
}
