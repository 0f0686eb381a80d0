// Stands in for the system: what is pending, what the user answers, and their taps.
jest.mock('react-native-notify-kit', () => {
  const system = {
    pending: new Map(),
    channels: new Map(),
    status: -1,
    answer: 1,
    onBackground: undefined,
  };
  const notifee = {
    onBackgroundEvent: listener => (system.onBackground = listener),
    onForegroundEvent: () => () => {},
    getInitialNotification: async () => null,
    requestPermission: jest.fn(async () => ({
      authorizationStatus: (system.status = system.answer),
    })),
    getNotificationSettings: async () => ({ authorizationStatus: system.status }),
    isChannelBlocked: async () => false,
    createChannel: async ({ id, name }) => system.channels.set(id, name),
    cancelAllNotifications: async () => system.pending.clear(),
    async createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= Date.now()) throw new Error('The date must be in the future.');
      if (!system.channels.has(notification.android.channelId)) throw new Error('No such channel.');
      system.pending.set(notification.id, { ...notification, trigger });
    },
  };
  return {
    __esModule: true,
    default: notifee,
    system,
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
    AuthorizationStatus: { AUTHORIZED: 1 },
    EventType: { PRESS: 1 },
    TriggerType: { TIMESTAMP: 0 },
  };
});
