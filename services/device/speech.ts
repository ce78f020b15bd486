import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Speech, SpeechEnding } from '@/src/types/capture';

/** Before Android 13, staying on the device is only a preference. */
const FIRST_PRIVATE_ANDROID = 33;

const ENDINGS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEnding>> = {
  aborted: 'done',
  interrupted: 'done',
  'not-allowed': 'denied',
  'no-speech': 'unheard',
  'speech-timeout': 'unheard',
};

export const speech: Speech = {
  async listen(onTranscript, signal) {
    if (Platform.OS === 'android' && Platform.Version < FIRST_PRIVATE_ANDROID) return 'unavailable';
    // The package's own import throws in a build without it.
    const recogniser =
      requireOptionalNativeModule<typeof ExpoSpeechRecognitionModule>('ExpoSpeechRecognition');
    if (!recogniser?.supportsOnDeviceRecognition()) return 'unavailable';
    if (!(await recogniser.requestMicrophonePermissionsAsync()).granted) return 'denied';
    if (signal.aborted) return 'done';
    return new Promise((resolve) => {
      const finish = (ending: SpeechEnding): void => {
        listeners.forEach((listener) => listener.remove());
        signal.removeEventListener('abort', stop);
        resolve(ending);
      };
      const stop = (): void => {
        finish('done');
        recogniser.abort();
      };
      const listeners = [
        recogniser.addListener('result', ({ results: [best] }) => best && onTranscript(best.transcript)),
        recogniser.addListener('error', ({ error }) => finish(ENDINGS[error] ?? 'unavailable')),
        recogniser.addListener('end', () => finish('done')),
      ];
      signal.addEventListener('abort', stop);
      recogniser.start({
        // The check above covers the phone's own language only. For another, iOS might drop the flag.
        lang: getLocales()[0].languageTag,
        requiresOnDeviceRecognition: true,
        interimResults: true,
      });
    });
  },
};
