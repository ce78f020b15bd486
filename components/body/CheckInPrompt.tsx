import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useIsCheckInDue } from '@/hooks/body/use-maintenance';

export const CheckInPrompt = memo(function CheckInPrompt(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsCheckInDue()) return null;
  return (
    <Notice
      icon={CalendarCheck}
      text={t('maintenance.checkIn.due')}
      action={{ title: t('maintenance.checkIn.review'), onPress: () => router.navigate('/body/check-in') }}
    />
  );
});
