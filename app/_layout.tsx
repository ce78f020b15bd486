import '@/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Onboarding } from '@/components/settings/Onboarding';
import { RestoreButton } from '@/components/transfer/backup/RestoreButton';
import { FailurePage } from '@/components/ui/FailurePage';
import { Overlays } from '@/components/ui/Overlays';
import { queryClient } from '@/hooks/data/query-client';
import { useReminderSync } from '@/hooks/nutrition/intake/use-reminder-sync';
import { useSettings } from '@/hooks/settings/use-settings';
import { useChosenLanguage, useStartup } from '@/hooks/settings/use-startup';
import { useUsageCounting } from '@/hooks/settings/use-usage';
import { usePalette } from '@/hooks/ui/use-palette';
import { i18n, translateMessage } from '@/src/i18n/i18n';

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const goHome = (): Promise<void> => {
    router.replace('/');
    return retry();
  };
  return (
    <FailurePage
      title={i18n.t('startup.crashTitle')}
      message={i18n.t('startup.crash')}
      actions={[
        { title: i18n.t('common.retry'), onPress: retry },
        { title: i18n.t('startup.goHome'), variant: 'secondary', onPress: goHome },
      ]}
    />
  );
}

/** Apart from the navigator, so that its re-renders stay its own. */
function BackgroundWork(): null {
  useReminderSync();
  useUsageCounting();
  return null;
}

/** Onboarding stands in for the navigator, so no link gets past the disclaimer, and the link opens afterwards. */
function Navigation(): ReactElement {
  useChosenLanguage();
  const { disclaimerAccepted } = useSettings();
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    <>
      {disclaimerAccepted ? (
        <Stack screenOptions={{ headerShown: false, contentStyle }} />
      ) : (
        <Onboarding>
          <RestoreButton />
        </Onboarding>
      )}
      <Overlays />
      <BackgroundWork />
    </>
  );
}

function StartupGate(): ReactElement | null {
  const startup = useStartup();
  useEffect(() => {
    if (startup.state !== 'loading') SplashScreen.hide();
  }, [startup.state]);
  if (startup.state !== 'failed') return startup.state === 'ready' ? <Navigation /> : null;
  return (
    <FailurePage
      title={i18n.t('startup.failedTitle')}
      message={translateMessage({ key: startup.messageKey })}
      actions={[{ title: i18n.t('common.retry'), onPress: startup.retry }]}
    />
  );
}

export default function RootLayout(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <StartupGate />
    </QueryClientProvider>
  );
}
