import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '@/hooks/data/query-client';
import { buildHistory } from '@/scripts/bench/histories';
import { connectTo } from '@/scripts/support/node-core';
import { addressesIn } from '../support/routes';

const PATIENT = { timeout: 60_000 };
let sqlite;

beforeAll(async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  ({ sqlite } = await buildHistory(1));
  jest
    .spyOn(jest.requireMock('@/services/device/sqlite'), 'openConnection')
    .mockResolvedValue(connectTo(sqlite));
});
afterAll(() => queryClient.clear());

/** A browser shows text anywhere; a phone throws on any that is outside a Text. */
const strayText = (node, inText = false) => {
  if (typeof node === 'string') return inText ? [] : [node];
  return (Array.isArray(node) ? node : (node?.children ?? [])).flatMap((child) =>
    strayText(child, inText || /Text|TSpan/.test(node.type ?? '')),
  );
};

async function expectSound(where) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENT);
  await act(async () => jest.advanceTimersByTime(100));
  const failures = screen.queryAllByText(/could not be loaded|went wrong/).length;
  expect({ where, failures, stray: strayText(screen.toJSON()) }).toEqual({ where, failures: 0, stray: [] });
}

test('every screen renders with the native components, and a set is logged', async () => {
  renderRouter('./app');
  fireEvent.press(await screen.findByLabelText('Start Five lifts', {}, PATIENT));
  fireEvent.press(await screen.findByLabelText('Increase Weight', {}, PATIENT));
  fireEvent.press(screen.getByLabelText('Log set'));
  await screen.findByLabelText('Skip rest', {}, PATIENT);
  await expectSound('running workout');
  const logged = sqlite.prepare('select weight_kg from sets order by completed_at desc').pluck().get();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(String(logged));

  for (const address of addressesIn(sqlite)) {
    act(() => router.replace(address));
    await expectSound(address);
  }
}, 600_000);
