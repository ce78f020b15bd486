import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryDetail } from '@/components/stats/RecoveryDetail';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRecovery } from '@/hooks/stats/use-recovery';

export default function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('stats.cards.recovery')}>
      <QueryView query={useRecovery()}>{(recovery) => <RecoveryDetail recovery={recovery} />}</QueryView>
    </Screen>
  );
}
