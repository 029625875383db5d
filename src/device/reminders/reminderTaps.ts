import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { Reminders } from './reminders';

/**
 * A tap arrives as a foreground event, a background event or the "initial notification", and
 * often as two of them. Listeners hear it once.
 */
export function reminderTaps(): Reminders['onOpened'] {
  const listeners = new Set<() => void>();
  const heard = new Set<unknown>();

  function hear(notification: Notification | undefined) {
    if (!notification || heard.has(notification.data?.at)) return;
    heard.add(notification.data?.at);
    listeners.forEach(listener => listener());
  }

  async function takeInitialTap() {
    hear((await notifee.getInitialNotification())?.notification);
  }

  async function onEvent({ type, detail }: Event) {
    // With nobody listening yet, the tap waits as the initial notification.
    if (type !== EventType.PRESS || listeners.size === 0) return;
    hear(detail.notification);
    // Or it would be heard again when Android mounts the app anew.
    await takeInitialTap();
  }

  notifee.onBackgroundEvent(onEvent);

  return listener => {
    listeners.add(listener);
    const stopForegroundEvents = notifee.onForegroundEvent(onEvent);
    void takeInitialTap();
    return () => {
      listeners.delete(listener);
      stopForegroundEvents();
    };
  };
}
