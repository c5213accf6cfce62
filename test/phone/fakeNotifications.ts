// A stand-in for expo-notifications, built from its types and native sources.
import { device, tray } from './device';

const noted =
  (name) =>
  async (...args) =>
    void device.calls.push([name, ...args]);

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = noted('handler');
export const setNotificationChannelAsync = noted('channel');
export const setNotificationCategoryAsync = noted('category');

export const getPermissionsAsync = async () => device.permission;
export const requestPermissionsAsync = async () => {
  device.calls.push(['ask']);
  return (device.permission = device.answer);
};

export const scheduleNotificationAsync = async (request) => {
  if (request.trigger.type !== 'date' || request.trigger.date <= Date.now())
    throw new Error('Invalid trigger');
  device.scheduled.set(request.identifier, request);
  return request.identifier;
};
export const getAllScheduledNotificationsAsync = async () => {
  tray();
  return [...device.scheduled.values()];
};
export const cancelScheduledNotificationAsync = async (id) => void device.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.scheduled.clear();

export const getPresentedNotificationsAsync = async () => tray();
export const dismissNotificationAsync = async (id) => void device.presented.delete(id);
export const dismissAllNotificationsAsync = async () => device.presented.clear();

export const getLastNotificationResponse = () => device.lastResponse;
export const clearLastNotificationResponse = () => void (device.lastResponse = null);
export const addNotificationResponseReceivedListener = (listener) => {
  device.responseListeners.add(listener);
  return { remove: () => device.responseListeners.delete(listener) };
};
