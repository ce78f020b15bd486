import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyLink } from '@/components/body/BodyLink';
import { CheckInProposal } from '@/components/body/CheckInProposal';
import { Estimating } from '@/components/body/MaintenanceCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { answerCheckIn, useCheckIn } from '@/hooks/body/use-maintenance';
import { goBack } from '@/hooks/ui/go-back';
import { useToday } from '@/hooks/ui/use-now';
import { showToast } from '@/hooks/ui/use-toast';
import type { Targets } from '@/src/types/diary';

export default function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCheckIn(today);
  const proposed = query.data?.status === 'ready' ? query.data.proposal.targets : null;
  const answer = async (accepted: Targets | null): Promise<void> => {
    if (!(await answerCheckIn(today, accepted)).ok) return;
    if (accepted) showToast(t('maintenance.checkIn.accepted'));
    goBack();
  };
  return (
    <Screen
      title={t('maintenance.checkIn.title')}
      footer={
        proposed && (
          <>
            <Button title={t('maintenance.checkIn.accept')} onPress={() => answer(proposed)} />
            <Button title={t('maintenance.checkIn.keep')} variant="ghost" onPress={() => answer(null)} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(checkIn) =>
          checkIn.status === 'ready' ? (
            <CheckInProposal proposal={checkIn.proposal} current={checkIn.current} />
          ) : checkIn.status === 'estimating' ? (
            <Card>
              <Estimating days={checkIn.days} />
            </Card>
          ) : (
            <EmptyState
              icon={Scale}
              title={t('maintenance.checkIn.needsWeighIn')}
              message={t('maintenance.checkIn.needsWeighInWhy')}
            />
          )
        }
      </QueryView>
      <RowGroup>
        <BodyLink to={proposed ? '/body/goals' : '/body'} />
      </RowGroup>
    </Screen>
  );
}
