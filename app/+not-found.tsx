import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailurePage } from '@/components/ui/FailurePage';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <FailurePage
      title={t('startup.notFoundTitle')}
      actions={[{ title: t('startup.goHome'), onPress: () => router.replace('/') }]}
    />
  );
}
