import { createLocalNotifier } from './localNotifier';
import { reminderId, type Notifier, type PermissionStatus } from './Notifier';

// Browsers offer notifications to secure pages only.
const isOffered = typeof Notification !== 'undefined';

const getStatus = async (): Promise<PermissionStatus> => {
  if (!isOffered) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
};

export const notifier: Notifier = createLocalNotifier({
  getStatus,
  requestPermission: async () => {
    if (isOffered) await Notification.requestPermission();
    return getStatus();
  },
  show: (reminder, onPress) => {
    if (!isOffered || Notification.permission !== 'granted') return () => undefined;
    const { title, body } = reminder;
    const notification = new Notification(title, { body, tag: reminderId(reminder) });
    notification.onclick = () => {
      window.focus();
      onPress();
    };
    return () => notification.close();
  },
});
