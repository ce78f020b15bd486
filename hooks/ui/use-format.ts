import { useTranslation } from 'react-i18next';
import { formatterFor, type Formatter } from '@/src/utils/format';

export function useFormat(): Formatter {
  return formatterFor(useTranslation().i18n.language);
}
