import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Reminder, Reminders } from './reminders';
import { reminderTaps } from './reminderTaps';

const CHANNEL = { id: 'reviews', name: 'Review reminders', sound: 'default' };
/** The library throws on a time that has passed by the moment it looks. */
const LEAST_NOTICE_MS = 1000;

export function createReminders(): Reminders {
  // Two plans written at once would be mixed together, so each waits for the last.
  let last = Promise.resolve();
  const schedule = (reminders: Reminder[]) => {
    const replace = () => replaceAll(reminders);
    return (last = last.then(replace, replace));
  };

  return {
    supported: true,
    isPermitted: async () => permits(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      permits(await notifee.requestPermission({ badge: false, carPlay: false })),
    openSystemSettings: async () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    schedule,
    clear: () => schedule([]),
    onOpened: reminderTaps(),
  };
}

async function permits({ authorizationStatus }: NotificationSettings) {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(CHANNEL.id));
}

/**
 * Each reminder overwrites the one in its slot, and only then are the rest cancelled. A plan is
 * written as the learner leaves, so cancelling first would leave none if the app were swiped away.
 */
async function replaceAll(reminders: Reminder[]) {
  // What is in the tray gives a count from the old plan.
  await notifee.cancelDisplayedNotifications();
  await notifee.createChannel(CHANNEL);
  const stale = new Set(await notifee.getTriggerNotificationIds());
  const inOrder = [...reminders].sort((a, b) => a.at - b.at);
  for (const [slot, reminder] of inOrder.entries()) {
    if (reminder.at < Date.now() + LEAST_NOTICE_MS) continue;
    const id = `reviews-${slot}`;
    const next = inOrder.find(({ at }) => at > reminder.at);
    await notifee.createTriggerNotification(toNotification(id, reminder, next), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // The default, an exact alarm, needs a special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
    stale.delete(id);
  }
  if (stale.size > 0) await notifee.cancelTriggerNotifications([...stale]);
}

/**
 * Sharing an id would replace a reminder in the schedule as well as in the tray. So on Android
 * each expires when the next is due, and iOS, which has no expiry, stacks them newest first.
 */
function toNotification(id: string, { at, title, body }: Reminder, next?: Reminder): Notification {
  return {
    id,
    // Slots are reused, so this is what tells one reminder's tap from another's.
    data: { at: String(at) },
    title,
    body,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      timeoutAfter: next && next.at - at,
    },
    ios: {
      threadId: CHANNEL.id,
      sound: 'default',
      foregroundPresentationOptions: { alert: false, banner: false, list: false, sound: false },
    },
  };
}
