import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { Notifications } from '@/src/types/notifications';

async function isPunctual(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifications: Notifications = {
  async requestAccess() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },
  isPunctual,
  openPunctualitySettings: () => notifee.openAlarmPermissionSettings(),
  async schedule({ id, at, title, body, channel }) {
    await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
    // Notifee drops an exact alarm that the user has not allowed, and a late alert beats none.
    const type = (await isPunctual())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    // Notifee throws on a time that has passed.
    if (at <= Date.now()) return;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId: channel.id, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
    );
  },
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
};
