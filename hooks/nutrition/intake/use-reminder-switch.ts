import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { defineAction } from '@/hooks/data/action';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { showError } from '@/hooks/ui/use-toast';
import { turnRemindersOn } from '@/services/nutrition/intake/reminders';
import { getRuntime } from '@/services/runtime';

type Obstacle = 'denied' | 'unavailable' | 'late' | null;

interface ReminderSwitch {
  on: boolean;
  obstacle: Obstacle;
  change(on: boolean): Promise<void>;
  allowAlarms(): Promise<void>;
}

const turnOn = defineAction(['settings'], turnRemindersOn);
const allowAlarms = (): Promise<void> =>
  getRuntime().notifications.openPunctualitySettings().catch(showError);

async function findObstacle(): Promise<Obstacle> {
  const { notifications } = getRuntime();
  const access = await notifications.requestAccess();
  if (access !== 'granted') return access;
  return (await notifications.isPunctual()) ? null : 'late';
}

export function useReminderSwitch(): ReminderSwitch {
  const { supplementReminders: on } = useSettings();
  const [obstacle, setObstacle] = useState<Obstacle>(null);
  useEffect(() => {
    if (on) findObstacle().then(setObstacle, showError);
  }, [on]);
  // The user comes back from the system's settings, perhaps having allowed alarms.
  useEffect(() => {
    if (obstacle !== 'late') return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') findObstacle().then(setObstacle, showError);
    });
    return () => watching.remove();
  }, [obstacle]);
  const change = async (wanted: boolean): Promise<void> => {
    setObstacle(null);
    if (!wanted) return void (await changeSettings({ supplementReminders: false }));
    const asked = await turnOn();
    if (asked.ok && asked.value !== 'granted') setObstacle(asked.value);
  };
  return { on, obstacle, change, allowAlarms };
}
