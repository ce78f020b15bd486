import { useEffect, useRef, useState } from 'react';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { showToast } from '@/hooks/ui/use-toast';
import { keychain } from '@/services/device/keychain';
import { languageModel } from '@/services/device/language-model';
import { analyzeMeal, chooseAnalyzer } from '@/services/nutrition/capture/analyzers';
import { suggestFoods } from '@/services/nutrition/capture/suggestions';
import { getRuntime } from '@/services/runtime';
import { i18n, translateMessage } from '@/src/i18n/i18n';
import type { MealAnalyzer, MealInput, PlateCamera, Suggestion } from '@/src/types/capture';
import { UserError } from '@/src/utils/messages';
import { hostOf } from '@/src/utils/nutrition/ai-endpoint';

const PHOTO_EDGE_PX = 1568;

export interface MealCapture {
  /** Null while it loads. */
  takes: MealAnalyzer['takes'] | null;
  analyzing: boolean;
  suggestions: Suggestion[] | null;
  photograph(camera: PlateCamera | null): Promise<void>;
  /** False when the user declined to send it. */
  describe(description: string): Promise<boolean>;
  /** Back to the camera. A reply that is still to come is dropped. */
  reset(): void;
}

async function askForConsent(recipient: string): Promise<boolean> {
  const host = hostOf(recipient);
  const agreed = await askToConfirm({
    title: i18n.t('capture.consent.title', { host }),
    message: `${i18n.t('capture.consent.sent', { host })} ${i18n.t('capture.consent.lookups')}`,
    confirmLabel: i18n.t('capture.consent.agree'),
  });
  return agreed && (await changeSettings({ aiConsent: recipient })).ok;
}

/** `searchInstead` gets the description, if there was one, after a failure. */
export function useMealCapture(searchInstead: (query: string) => void): MealCapture {
  const { aiConsent } = useSettings();
  const { data: analyzer, isError } = useLocalQuery({
    key: ['meal-analyzer'],
    reads: ['settings'],
    load: ({ db }) => chooseAnalyzer({ db, keychain }, languageModel),
  });
  const [state, setState] = useState<'idle' | 'analyzing' | Suggestion[]>('idle');
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function analyze(chosen: MealAnalyzer, input: MealInput, signal: AbortSignal): Promise<void> {
    setState('analyzing');
    try {
      const items = await analyzeMeal(chosen, { input, locale: i18n.language, signal });
      const suggestions = await suggestFoods(getRuntime(), items);
      if (!signal.aborted) setState(suggestions);
    } catch (error) {
      if (signal.aborted) return;
      const reason = error instanceof UserError ? translateMessage(error.detail) : '';
      showToast(`${i18n.t('capture.failed')} ${reason}`.trim(), 'error');
      searchInstead(input.kind === 'text' ? input.description : '');
    }
  }

  async function start(takeInput: () => Promise<MealInput>): Promise<boolean> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const input = await takeInput();
    if (!analyzer || signal.aborted) return false;
    const { recipient } = analyzer;
    if (recipient && recipient !== aiConsent && !(await askForConsent(recipient))) return false;
    if (!signal.aborted) void analyze(analyzer, input, signal);
    return true;
  }

  return {
    takes: analyzer?.takes ?? (isError ? { text: false, photo: false } : null),
    analyzing: state === 'analyzing',
    suggestions: Array.isArray(state) ? state : null,
    async photograph(camera) {
      await start(async () => {
        if (!camera) throw new Error('The camera is not running');
        const { uri, frame } = await camera.shoot();
        return { kind: 'photo', frame, jpegBase64: await getRuntime().images.shrink(uri, PHOTO_EDGE_PX) };
      }).catch(() => showToast(i18n.t('capture.noPhoto'), 'error'));
    },
    describe: (description) => start(async () => ({ kind: 'text', description })),
    reset() {
      running.current?.abort();
      setState('idle');
    },
  };
}
