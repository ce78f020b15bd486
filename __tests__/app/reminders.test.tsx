import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { recordingNotifications, TEST_NOW } from '@/__tests__/support/core';
import { aSupplement } from '@/__tests__/support/intake';
import { queryClient } from '@/hooks/data/query-client';
import { tickDoses } from '@/hooks/nutrition/intake/use-intake-day';
import { useReminderSync } from '@/hooks/nutrition/intake/use-reminder-sync';
import { saveSupplement } from '@/hooks/nutrition/intake/use-supplements';
import { changeSettings, preloadSettings } from '@/hooks/settings/use-settings';
import { startRuntime } from '@/services/runtime';
import { instantOf } from '@/src/utils/local-day';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const eventually = (check) => waitFor(check, { timeout: 20_000 });

afterAll(() => queryClient.clear());

test('reminders are scheduled once switched on, move on after a tick, and go when switched off', async () => {
  const { notifications, scheduled } = recordingNotifications();
  Object.assign(await startRuntime(), { notifications, clock: { now: () => TEST_NOW } });
  await saveSupplement(aSupplement());
  await preloadSettings();
  renderHook(useReminderSync, { wrapper });
  const next = () => [...scheduled.values()].sort((a, b) => a.at - b.at)[0];
  expect(queryClient.isFetching()).toBe(0);

  await act(() => changeSettings({ supplementReminders: true }));
  await eventually(() =>
    expect(next()).toMatchObject({ at: instantOf('2024-01-10', 18 * 60), body: 'Magnesium 200\u00a0mg' }),
  );
  await act(() => tickDoses('2024-01-10'));
  await eventually(() => expect(next().at).toBe(instantOf('2024-01-11', 18 * 60)));
  await act(() => changeSettings({ supplementReminders: false }));
  await eventually(() => expect(scheduled.size).toBe(0));
});
