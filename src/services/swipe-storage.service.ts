import { z } from 'zod';

import type { Card } from '../api';
import type { KeyValueStorage } from './device.types';
import type { StoredSwipes } from './swipe.types';
import { createUserRecord, type UserRecord } from './user-storage.service';

/** The record holds unsent swipes, so a new version must migrate the previous one. */
const SWIPE_QUEUE_VERSION = 1;

const directionSchema = z.enum(['left', 'right']);

const requiredCardFieldsSchema = z.object({
  listingId: z.string(),
  listing: z.object({ title: z.string() }),
  valuation: z.object({ profitGBP: z.number() }),
});

const swipeSchema = z.object({
  id: z.string(),
  direction: directionSchema,
  card: z.custom<Card>(
    card => requiredCardFieldsSchema.safeParse(card).success,
  ),
  swipedAt: z.string(),
});

const storedSwipesSchema = z.object({
  operations: z.array(
    z.object({ type: z.enum(['swipe', 'undo']), swipe: swipeSchema }),
  ),
  records: z.array(
    z.object({
      id: z.string(),
      listingId: z.string(),
      direction: directionSchema,
      isUndone: z.boolean(),
    }),
  ),
  deferredSaves: z.array(swipeSchema),
});

export const createSwipeStorage = (
  storage: KeyValueStorage,
  userId: string,
): UserRecord<StoredSwipes> =>
  createUserRecord({
    storage,
    userId,
    name: 'swipe-queue',
    version: SWIPE_QUEUE_VERSION,
    schema: storedSwipesSchema,
  });
