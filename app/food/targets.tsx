import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TargetsForm } from '@/components/nutrition/targets/TargetsForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTargetProposal } from '@/hooks/nutrition/diary/use-targets';
import { useToday } from '@/hooks/ui/use-now';

export default function TargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useTargetProposal(today);
  if (query.data) return <TargetsForm proposal={query.data} today={today} />;
  return (
    <Screen title={t('diary.targets.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
