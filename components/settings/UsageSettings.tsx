import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/hooks/settings/use-settings';
import { hasUsageEndpoint, requestErasure, retryErasure, setUsageConsent } from '@/hooks/settings/use-usage';
import { showToast } from '@/hooks/ui/use-toast';

export function UsageSettings(): ReactElement {
  const { t } = useTranslation();
  const { statsOptIn, installId, installIdsToErase } = useSettings();
  const erase = (send: typeof retryErasure) => async (): Promise<void> => {
    const everSent = hasUsageEndpoint() && installId !== null;
    const outcome = await send();
    if (outcome.ok && outcome.value)
      showToast(t(everSent ? 'privacy.usage.erased' : 'privacy.usage.nothingSent'));
  };
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('privacy.usage.title')}
          subtitle={t(hasUsageEndpoint() ? 'privacy.usage.summary' : 'privacy.usage.noEndpoint')}
          value={statsOptIn}
          onChange={setUsageConsent}
        />
        <ListRow
          icon={Eraser}
          title={t('privacy.usage.erase')}
          chevron={false}
          onPress={erase(requestErasure)}
        />
      </RowGroup>
      {installIdsToErase.length > 0 && (
        <Notice
          hue="danger"
          text={t('privacy.usage.unconfirmed')}
          action={{ title: t('common.retry'), onPress: erase(retryErasure) }}
        />
      )}
    </>
  );
}
