import { parseISO } from 'date-fns';

import type { FlipStatus, SavedFlipResponse } from '../../api';
import {
  formatCollectionTime,
  formatRelativeDay,
  formatShortDate,
} from './date.utils';
import { formatPrice } from './money.utils';

export const UNAVAILABLE_LABEL = 'No longer available';

export const FLIP_STATUSES: readonly FlipStatus[] = [
  'saved',
  'contacted',
  'bought',
  'sold',
  'passed',
];

/** Null lists every status. */
export const STATUS_FILTERS: readonly (FlipStatus | null)[] = [
  null,
  ...FLIP_STATUSES,
];

export const STATUS_LABELS: Readonly<Record<FlipStatus, string>> = {
  saved: 'Saved',
  contacted: 'Contacted',
  bought: 'Bought',
  sold: 'Sold',
  passed: 'Passed',
};

export const isPurchased = ({ status }: SavedFlipResponse): boolean =>
  status === 'bought' || status === 'sold';

/** Whether the listing was removed without the user buying the item. */
export const isUnavailable = (flip: SavedFlipResponse): boolean =>
  !flip.available && !isPurchased(flip);

/** Returns the current asking price if it differs from the snapshot's and still matters. */
export const getChangedAskingPrice = (flip: SavedFlipResponse): number | null =>
  isPurchased(flip) || flip.currentAskingGBP === flip.snapshot.askingGBP
    ? null
    : flip.currentAskingGBP;

export const getDefaultPricePaid = (flip: SavedFlipResponse): number =>
  flip.paidGBP ??
  flip.offerGBP ??
  flip.currentAskingGBP ??
  flip.snapshot.askingGBP;

/** "Price dropped to £80". */
export const formatPriceChange = (
  savedAskingGBP: number,
  currentAskingGBP: number,
): string => {
  const verb = currentAskingGBP < savedAskingGBP ? 'dropped' : 'went up';
  return `Price ${verb} to ${formatPrice(currentAskingGBP)}`;
};

export const formatSavedDay = ({ savedAt }: SavedFlipResponse): string =>
  `Saved ${formatRelativeDay(savedAt)}`;

/** "Offered £170 · Sat 14:00", or null when the status has no recorded details. */
export const formatLatestStep = (flip: SavedFlipResponse): string | null => {
  const { status, soldGBP, soldOn, paidGBP, boughtOn, offerGBP, collectAt } =
    flip;
  if (status === 'sold' && soldGBP !== null && soldOn) {
    return `Sold for ${formatPrice(soldGBP)} · ${formatShortDate(soldOn)}`;
  }
  if (status === 'bought' && paidGBP !== null && boughtOn) {
    return `Paid ${formatPrice(paidGBP)} · ${formatShortDate(boughtOn)}`;
  }
  if (status === 'contacted' && collectAt) {
    const time = formatCollectionTime(parseISO(collectAt));
    return offerGBP === null
      ? `Collect ${time}`
      : `Offered ${formatPrice(offerGBP)} · ${time}`;
  }
  return null;
};

export const formatFlipSummary = (flip: SavedFlipResponse): string =>
  formatLatestStep(flip) ??
  `Asking ${formatPrice(flip.snapshot.askingGBP)} · ${formatSavedDay(flip)}`;
