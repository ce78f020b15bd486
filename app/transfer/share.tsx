import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareView } from '@/components/transfer/share/ShareView';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useParcel } from '@/hooks/transfer/use-share';
import { shareParams } from '@/src/validators/share';

export default function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useParcel(shareParams.parse(useLocalSearchParams()));
  if (query.data) return <ShareView parcel={query.data} />;
  return (
    <Screen title={t('sharing.share')}>
      <QueryView query={query}>{() => <EmptyState icon={Share} title={t('sharing.gone')} />}</QueryView>
    </Screen>
  );
}
