import AsyncStorage from '@react-native-async-storage/async-storage';

import { APP_PREFIX, DATA_PREFIX, keysUnder, readUnder, removeKeys } from './keys';

/** New values by key. Null removes one. */
export type Changes = ReadonlyMap<string, string | null>;

const STAGED_PREFIX = `${APP_PREFIX}staged/`;
const COMMITTED = `${APP_PREFIX}committed`;

const stage = (value: string | null): string => (value === null ? '-' : `+${value}`);
const unstage = (staged: string): string | null => (staged === '-' ? null : staged.slice(1));

const put = (key: string, value: string | null): Promise<void> =>
  value === null
    ? AsyncStorage.removeItem(DATA_PREFIX + key)
    : AsyncStorage.setItem(DATA_PREFIX + key, value);

const isCommitted = async (): Promise<boolean> => (await AsyncStorage.getItem(COMMITTED)) !== null;

export type Transactions = {
  /** Everything that was committed. Writes nothing. */
  readonly read: () => Promise<Map<string, string>>;
  /** Applies all of the changes or, if it rejects, none. Call it one at a time. */
  readonly write: (changes: Changes) => Promise<void>;
};

/**
 * Atomic writes over AsyncStorage, whose `multiSet` is atomic on Android alone. Several changes
 * are first staged under keys of their own; one small write commits them; then they are moved
 * into place. A reader lays committed, unmoved values over the rest.
 */
export const createTransactions = (): Transactions => {
  let mayHaveLeftovers = true;

  const settle = async (): Promise<void> => {
    if (await isCommitted()) {
      for (const [key, staged] of await readUnder(STAGED_PREFIX)) {
        await put(key, unstage(staged));
        await AsyncStorage.removeItem(STAGED_PREFIX + key);
      }
      await AsyncStorage.removeItem(COMMITTED);
    }
    await removeKeys(await keysUnder(STAGED_PREFIX));
    mayHaveLeftovers = false;
  };

  const read = async (): Promise<Map<string, string>> => {
    const values = await readUnder(DATA_PREFIX);
    if (await isCommitted()) {
      mayHaveLeftovers = true;
      for (const [key, staged] of await readUnder(STAGED_PREFIX)) {
        const value = unstage(staged);
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    }
    return values;
  };

  const write = async (changes: Changes): Promise<void> => {
    if (mayHaveLeftovers) await settle();
    const [first, second] = changes;
    if (!second) return first && put(...first);

    mayHaveLeftovers = true;
    try {
      for (const [key, value] of changes) {
        await AsyncStorage.setItem(STAGED_PREFIX + key, stage(value));
      }
      await AsyncStorage.setItem(COMMITTED, '1');
    } finally {
      // The outcome is decided by now. If tidying up fails, the next write tries again first.
      await settle().catch(() => undefined);
    }
  };

  return { read, write };
};
