import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isMuscleId } from '@/constants/muscles';

/** Names a muscle or muscle group in the user's language. */
export function useMuscleName(): (id: string) => string {
  const { t } = useTranslation();
  return useCallback((id) => (isMuscleId(id) ? t(`exercises.muscles.${id}`) : id), [t]);
}
