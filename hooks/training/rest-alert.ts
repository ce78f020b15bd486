import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { getRuntime } from '@/services/runtime';
import { cancelRestAlert, scheduleRestAlert, type RestAlertState } from '@/services/training/rest-alert';
import { i18n } from '@/src/i18n/i18n';
import type { Instant } from '@/src/types/core';

/** How the last alert fared. */
export const useRestAlertState = create<RestAlertState>(() => 'on');

// In turn, so that a skip cannot overtake the alert that it cancels.
const requests = new Mutex();

/** The timer on screen does not depend on the alert, so a failure here only changes the state shown. */
export function syncRestAlert(endsAt: Instant | null): Promise<void> {
  return requests.runExclusive(async () => {
    const { notifications } = getRuntime();
    try {
      if (endsAt === null) return await cancelRestAlert(notifications);
      const words = {
        title: i18n.t('workout.rest.over'),
        body: i18n.t('workout.rest.alertBody'),
        channelName: i18n.t('workout.rest.title'),
      };
      useRestAlertState.setState(await scheduleRestAlert(notifications, endsAt, words), true);
    } catch (error) {
      console.warn(error);
      useRestAlertState.setState('unavailable', true);
    }
  });
}

export const openAlarmSettings = (): Promise<void> => getRuntime().notifications.openPunctualitySettings();
