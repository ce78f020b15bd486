import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { keychain } from '@/services/device/keychain';
import { startRuntime } from '@/services/runtime';
import { i18n, resolveLocale } from '@/src/i18n/i18n';
import { UserError } from '@/src/utils/messages';
import type { Settings } from '@/src/validators/settings';
import { preloadSettings, useSettings } from './use-settings';

export type Startup =
  { state: 'loading' | 'ready' } | { state: 'failed'; messageKey: string; retry: () => unknown };

async function speak(choice: Settings['language']): Promise<void> {
  const locale = resolveLocale(
    choice,
    getLocales().map(({ languageTag }) => languageTag),
  );
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}

async function start(): Promise<true> {
  // A failure is explained before the stored language can be read.
  await speak('system');
  await startRuntime();
  const { language, disclaimerAccepted } = await preloadSettings();
  // On iOS an AI key outlives the app that saved it.
  if (!disclaimerAccepted) void keychain.clear().catch(console.warn);
  await speak(language);
  return true;
}

export function useStartup(): Startup {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
  });
  const { isPending, error, refetch } = useQuery({ queryKey: ['startup'], queryFn: start });
  if (isPending || !(fontsLoaded || fontError)) return { state: 'loading' };
  if (!error) return { state: 'ready' };
  return {
    state: 'failed',
    messageKey: error instanceof UserError ? error.detail.key : 'startup.failed',
    retry: refetch,
  };
}

export function useChosenLanguage(): void {
  const { language } = useSettings();
  useEffect(() => void speak(language), [language]);
}
