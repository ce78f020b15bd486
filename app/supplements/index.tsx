import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntakeSettings } from '@/components/nutrition/intake/IntakeSettings';
import { SupplementList } from '@/components/nutrition/intake/SupplementList';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSupplements } from '@/hooks/nutrition/intake/use-supplements';

export default function SupplementsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('intake.supplements')}
      footer={
        <Button
          icon={Plus}
          title={t('intake.list.add')}
          onPress={() => router.navigate('/supplements/edit')}
        />
      }
    >
      <QueryView query={useSupplements()}>{(plans) => <SupplementList plans={plans} />}</QueryView>
      <IntakeSettings />
    </Screen>
  );
}
