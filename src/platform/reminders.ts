import { Linking } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import type { Reminders } from './reminder-types';

const CHANNEL_ID = 'daily-photo';

let onTap: (() => void) | undefined;
let isTapWaiting = false;

function handleTap(): void {
  isTapWaiting = !onTap;
  onTap?.();
}

async function handleEvent({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) handleTap();
}

// Android hands over a tap while the app is still in the background, where no screen listens.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);
void notifee.getInitialNotification().then(opener => opener && handleTap());

export const reminders: Reminders | undefined = {
  async askLeave() {
    await notifee.requestPermission({ badge: false });
  },

  async areAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isGranted = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return isGranted && !(await notifee.isChannelBlocked(CHANNEL_ID));
  },

  openSettings: () => Linking.openSettings(),

  async schedule(times, { channel, title, body }) {
    await notifee.cancelAllNotifications();
    await notifee.createChannel({ id: CHANNEL_ID, name: channel });
    for (const timestamp of times) {
      await notifee.createTriggerNotification(
        {
          id: `${CHANNEL_ID}-${timestamp}`,
          title,
          body,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_reminder',
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // The library's default is an exact alarm, which needs a permission of its own.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  },

  cancel: () => notifee.cancelAllNotifications(),

  watchTaps(listener) {
    onTap = listener;
    if (isTapWaiting) handleTap();
    return () => (onTap = undefined);
  },
};
