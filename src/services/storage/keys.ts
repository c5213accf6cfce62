import AsyncStorage from '@react-native-async-storage/async-storage';

/** Starts every key of ours. In a browser, storage is shared with whatever else used the origin. */
export const APP_PREFIX = 'supplement-tracker/';
export const DATA_PREFIX = `${APP_PREFIX}data/`;

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** AsyncStorage rejects an empty list on phones. */
export const removeKeys = async (keys: readonly string[]): Promise<void> => {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

/** Every value under a prefix, by the rest of its key. */
export const readUnder = async (prefix: string): Promise<Map<string, string>> => {
  const keys = await keysUnder(prefix);
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(
    pairs.flatMap(([key, value]) => (value === null ? [] : [[key.slice(prefix.length), value]])),
  );
};
