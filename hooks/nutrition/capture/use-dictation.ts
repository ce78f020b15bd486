import { useEffect, useEffectEvent, useState } from 'react';
import { speech } from '@/services/device/speech';
import type { SpeechEnding } from '@/src/types/capture';

interface Dictation {
  state: 'listening' | SpeechEnding;
  start(): void;
  stop(): void;
}

/** Adds what is said to the text. It listens from the start when there is no text yet. */
export function useDictation(text: string, onChange: (text: string) => void): Dictation {
  const [state, setState] = useState<Dictation['state']>(text ? 'done' : 'listening');
  const listen = useEffectEvent((signal: AbortSignal) =>
    speech.listen((said) => onChange(`${text} ${said}`.trim()), signal),
  );
  const listening = state === 'listening';
  useEffect(() => {
    if (!listening) return;
    const session = new AbortController();
    void listen(session.signal)
      .catch(() => 'unavailable' as const)
      .then((ending) => session.signal.aborted || setState(ending));
    return () => session.abort();
  }, [listening]);
  return {
    state,
    start: () => setState('listening'),
    stop: () => listening && setState('done'),
  };
}
