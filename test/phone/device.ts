// The phone, as far as the app can tell. It lives on `globalThis` so that it outlasts a restart,
// which the tests make by resetting every module.
const fresh = () => ({
  zone: 'UTC',
  storage: new Map(),
  /** Called before each write, and may throw. */
  beforeWrite: () => {},
  permission: { status: 'granted', canAskAgain: true },
  /** What the user answers when asked for permission. */
  answer: { status: 'granted', canAskAgain: true },
  calls: [],
  scheduled: new Map(),
  presented: new Map(),
  lastResponse: null,
  responseListeners: new Set(),
  appStateListeners: new Set(),
});

export const device = (globalThis.device ??= fresh());

export const resetDevice = () => Object.assign(device, fresh());

/** Makes every write fail from the nth on, as a full disk or a killed process would. */
export const failWritesFrom = (nth) => {
  let writes = 0;
  device.beforeWrite = () => {
    if (++writes >= nth) throw new Error('Storage is full');
  };
  return () => writes >= nth;
};

export const allowWrites = () => {
  device.beforeWrite = () => {};
};

export const setAppState = (state) =>
  device.appStateListeners.forEach((listener) => listener(state));

/** Moves the notifications whose time has come to the tray, and returns all that are in it. */
export const tray = () => {
  for (const [identifier, request] of device.scheduled) {
    if (request.trigger.date > Date.now()) continue;
    device.scheduled.delete(identifier);
    device.presented.set(identifier, { date: request.trigger.date, request });
  }
  return [...device.presented.values()];
};

export const pressNotification = (
  notification,
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
) => {
  device.lastResponse = { notification, actionIdentifier };
  const response = device.lastResponse;
  device.responseListeners.forEach((listener) => listener(response));
};
