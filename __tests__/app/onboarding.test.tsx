import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { getRuntime } from '@/services/runtime';
import { readSettings } from '@/services/settings/settings';

test('onboarding stores the profile and leads to the tabs', async () => {
  renderRouter('./app');
  fireEvent.changeText(await screen.findByLabelText('Start weight (kg)', {}, { timeout: 30_000 }), '82,5');
  fireEvent.press(screen.getByLabelText('I understand'));

  expect(await screen.findByText('Nutrition', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(await getRuntime().db.read(readSettings)).toMatchObject({
    disclaimerAccepted: true,
    startWeightKg: 82.5,
  });
});
