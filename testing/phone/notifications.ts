import { isIos } from './platform';

const STATUS = { 'not-asked': -1, denied: 0, granted: 1 };
const PRESS = 1;

type Entry = {
  id: string;
  at: number;
  title: string;
  body: string;
  notification: any;
  trigger: any;
};

const channels = new Set<string>();
let initial: unknown = null;

const settings = () => ({
  // Android cannot tell "not asked" from "denied".
  authorizationStatus: Math.max(STATUS[notifications.permission], isIos() ? -1 : 0),
});

const fresh = () => ({
  permission: 'not-asked' as keyof typeof STATUS,
  /** What the learner will say when asked. The system asks once. */
  answer: 'granted' as 'granted' | 'denied',
  /** Android: the learner has turned the channel off. */
  channelBlocked: false,
  scheduled: [] as Entry[],
  tray: [] as Entry[],
  /** Android only: on iOS the app calls `Linking.openSettings`. */
  settingsOpened: false,
});

async function unschedule(ids: string[]) {
  notifications.scheduled = notifications.scheduled.filter(({ id }) => !ids.includes(id));
}

/** react-native-notify-kit. */
export const notifications = {
  ...fresh(),

  /** Fires what is due by this time, and takes from the tray what has expired. */
  deliverUntil(time: number) {
    const due = notifications.scheduled.filter(({ at }) => at <= time);
    notifications.scheduled = notifications.scheduled.filter(({ at }) => at > time);
    const shown = due.filter(
      ({ notification }) =>
        notifications.permission === 'granted' &&
        (isIos() ||
          (channels.has(notification.android.channelId) && !notifications.channelBlocked)),
    );
    notifications.tray = [...notifications.tray, ...shown].filter(
      ({ at, notification }) => at + (notification.android?.timeoutAfter ?? Infinity) > time,
    );
  },

  /** Taps the newest in the tray. As on a phone, that is both an event and the "initial" one. */
  tap() {
    const entry = notifications.tray.pop();
    if (!entry) throw new Error('The tray is empty.');
    const detail = (initial = { notification: entry.notification, pressAction: { id: 'default' } });
    // iOS reports a tap while the app is still on its way to the foreground.
    const event = `app.notifee.notification-event${isIos() ? '-background' : ''}`;
    require('react-native').DeviceEventEmitter.emit(event, { type: PRESS, detail });
  },

  relaunch() {
    initial = null;
  },

  wipe() {
    Object.assign(notifications, fresh());
    channels.clear();
  },

  native: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: isIos() ? 0 : 36 }),
    getNotificationSettings: async () => settings(),
    async requestPermission() {
      if (notifications.permission === 'not-asked') notifications.permission = notifications.answer;
      return settings();
    },
    async openNotificationSettings() {
      notifications.settingsOpened = true;
    },
    createChannel: async ({ id }: { id: string }) => void channels.add(id),
    isChannelBlocked: async () => notifications.channelBlocked,
    async createTriggerNotification(notification: any, trigger: any) {
      const { id, title, body } = notification;
      // An id that is already scheduled is replaced, and iOS keeps only the soonest 64.
      notifications.scheduled = notifications.scheduled
        .filter(entry => entry.id !== id)
        .concat({ id, at: trigger.timestamp, title, body, notification, trigger })
        .sort((a, b) => a.at - b.at)
        .slice(0, isIos() ? 64 : undefined);
    },
    getTriggerNotificationIds: async () => notifications.scheduled.map(({ id }) => id),
    async cancelDisplayedNotifications() {
      notifications.tray = [];
    },
    cancelTriggerNotificationsWithIds: unschedule,
    // Android's name for it. The app uses it only on what is scheduled.
    cancelAllNotificationsWithIds: unschedule,
    async getInitialNotification() {
      const taken = initial;
      initial = null;
      return taken;
    },
  },
};
