import { useLocalSearchParams } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhaseSummary } from '@/components/body/PhaseSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePhaseReport } from '@/hooks/body/use-goals';

export default function PhaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from: string }>();
  return (
    <Screen title={t('bodyweight.phase.title')}>
      <QueryView query={usePhaseReport(from)}>
        {(report) =>
          report ? (
            <PhaseSummary report={report} />
          ) : (
            <EmptyState
              icon={Target}
              title={t('bodyweight.phase.missing')}
              message={t('bodyweight.phase.none')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
