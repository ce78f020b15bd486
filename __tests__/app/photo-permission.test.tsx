import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { WorkoutPhotos } from '@/components/training/photos/WorkoutPhotos';
import { queryClient } from '@/hooks/data/query-client';
import { startRuntime } from '@/services/runtime';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));

afterAll(() => queryClient.clear());

test('a refused camera links to Settings, and the library stays available', async () => {
  await startRuntime();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderRouter({
    index: () => (
      <QueryClientProvider client={queryClient}>
        <WorkoutPhotos workoutId="workout" />
      </QueryClientProvider>
    ),
  });
  fireEvent.press(await screen.findByLabelText('Add a photo with the camera'));
  fireEvent.press(await screen.findByLabelText('Open Settings'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(screen.getByLabelText('Add photos from the library')).toBeEnabled();
});
