import type { FlipStatus, GetDeckData } from '../api';

export type DeckParams = Omit<NonNullable<GetDeckData['query']>, 'cursor'>;

/** A plural key is the prefix of the keys that follow it. */
export const queryKeys = {
  account: ['account'],
  decks: ['decks'],
  deck: (params: DeckParams) => ['decks', params] as const,
  // Written by the device only. It is stored with the deck that it selects.
  nearbyFilters: ['nearby-filters'],
  flips: ['flips'],
  flip: (listingId: string) => ['flips', listingId] as const,
  savedFlips: ['saved-flips'],
  savedFlip: (savedFlipId: string) =>
    ['saved-flips', 'detail', savedFlipId] as const,
  savedFlipLists: ['saved-flips', 'list'],
  savedFlipList: (status: FlipStatus | null) =>
    ['saved-flips', 'list', status] as const,
  searches: ['searches'],
  checks: ['checks'],
  check: (checkId: string) => ['checks', checkId] as const,
  profit: ['profit'],

  // Queries under this prefix are never written to the device.
  transient: ['transient'],
  checkSuggestions: (query: string) =>
    ['transient', 'check-suggestions', query] as const,
  products: ['transient', 'products'],
  deviceLocation: ['transient', 'device-location'],
  locationPermission: ['transient', 'device-location', 'permission'],
  positionSync: ['transient', 'device-location', 'position-sync'],
} as const;
