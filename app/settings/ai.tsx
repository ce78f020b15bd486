import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiSettings } from '@/components/settings/ai/AiSettings';
import { Screen } from '@/components/ui/Screen';

export default function AiScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('capture.settings.title')}>
      <AiSettings />
    </Screen>
  );
}
