import { Platform } from 'react-native';
import { speech } from '@/services/device/speech';

const mockListeners = new Map<string, (event?: unknown) => void>();
const mockRecogniser = {
  supportsOnDeviceRecognition: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  start: jest.fn(),
  addListener(name: string, listener: () => void) {
    mockListeners.set(name, listener);
    return { remove: () => mockListeners.delete(name) };
  },
};
jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockRecogniser }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));
jest.mock('react-native', () => ({ Platform: {} }));

const heard = jest.fn();
function listenOn({ android = 33, onDevice = true, granted = true }) {
  Object.assign(Platform, { OS: 'android', Version: android });
  mockRecogniser.supportsOnDeviceRecognition.mockReturnValue(onDevice);
  mockRecogniser.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
  return speech.listen(heard, new AbortController().signal);
}

beforeEach(() => jest.resetAllMocks());

test('nothing is recorded where the audio could leave the phone, or without permission', async () => {
  expect(await listenOn({ android: 32 })).toBe('unavailable');
  expect(await listenOn({ onDevice: false })).toBe('unavailable');
  expect(await listenOn({ granted: false })).toBe('denied');
  expect(mockRecogniser.start).not.toHaveBeenCalled();
});

test('recognition is required to stay on the device, and reports its transcript', async () => {
  mockRecogniser.start.mockImplementation(() => {
    mockListeners.get('result')!({ results: [{ transcript: 'zwei Eier' }] });
    mockListeners.get('end')!();
  });
  expect(await listenOn({})).toBe('done');
  expect(mockRecogniser.start.mock.calls[0][0]).toMatchObject({
    requiresOnDeviceRecognition: true,
    lang: 'de-DE',
  });
  expect(heard).toHaveBeenCalledWith('zwei Eier');
  expect(mockListeners.size).toBe(0);
});
