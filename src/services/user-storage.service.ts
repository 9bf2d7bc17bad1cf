import { z } from 'zod';

import type { KeyValueStorage } from './device.types';

const USER_KEY_PREFIX = 'quidflip/users/';

export interface UserRecord<Value> {
  /** Returns null when the record is absent, corrupt or of another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

interface UserRecordOptions<Value> {
  storage: KeyValueStorage;
  userId: string;
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

export const getUserStorageKey = (userId: string, name: string): string =>
  `${USER_KEY_PREFIX}${userId}/${name}`;

/** Returns null when `text` is not JSON that satisfies `schema`. */
const parseStoredJson = <Value>(
  text: string,
  schema: z.ZodType<Value>,
): Value | null => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

/** A JSON value on the device that belongs to one user and has a format version. */
export const createUserRecord = <Value>({
  storage,
  userId,
  name,
  version,
  schema,
}: UserRecordOptions<Value>): UserRecord<Value> => {
  const key = getUserStorageKey(userId, name);
  const envelopeSchema = z.object({
    version: z.literal(version),
    value: schema,
  });

  return {
    read: async () => {
      const text = await storage.getItem(key);
      return text === null
        ? null
        : parseStoredJson(text, envelopeSchema)?.value ?? null;
    },
    write: value => storage.setItem(key, JSON.stringify({ version, value })),
  };
};

const removeKeys = async (
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> => {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys.filter(shouldRemove).map(key => storage.removeItem(key)),
  );
};

export const clearUserStorage = (
  storage: KeyValueStorage,
  userId: string,
): Promise<void> =>
  removeKeys(storage, key => key.startsWith(getUserStorageKey(userId, '')));

/** Removes the record called `name` for every user except `userId`. */
export const removeOtherUsersRecords = (
  storage: KeyValueStorage,
  userId: string,
  name: string,
): Promise<void> =>
  removeKeys(
    storage,
    key =>
      key.startsWith(USER_KEY_PREFIX) &&
      key.endsWith(`/${name}`) &&
      key !== getUserStorageKey(userId, name),
  );
