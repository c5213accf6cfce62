import { device } from './device';

const write = (key, value) => {
  device.beforeWrite(key, value);
  if (value === undefined) device.storage.delete(key);
  else device.storage.set(key, value);
};

const nonEmpty = (keys) => {
  if (keys.length === 0) throw new Error('Expected array of keys');
  return keys;
};

/** AsyncStorage at its weakest: as on iOS, a call with several keys can stop halfway. */
export default {
  getAllKeys: async () => [...device.storage.keys()],
  getItem: async (key) => device.storage.get(key) ?? null,
  multiGet: async (keys) => nonEmpty(keys).map((key) => [key, device.storage.get(key) ?? null]),
  setItem: async (key, value) => write(key, value),
  removeItem: async (key) => write(key),
  multiRemove: async (keys) => nonEmpty(keys).forEach((key) => write(key)),
};
