import type { SavedFlipResponse } from '../../../src/api';
import { SavedFlipsScreen } from '../../../src/screens/SavedFlips/SavedFlipsScreen';
import { mockApi, type RenderOptions, renderScreen } from '../../support';
import { buildProfitSummary } from '../../support/record-builders';

export const PAGE_SIZE = 25;

/** Serves `savedFlips` by status in pages. A cursor is the index of the page's first flip. */
export const mockSavedFlips = (savedFlips: SavedFlipResponse[]) =>
  mockApi.onGet('/saved-flips').reply(({ params: { status, cursor } }) => {
    const matches = savedFlips.filter(
      flip => !status || flip.status === status,
    );
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const nextCursor = endIndex < matches.length ? String(endIndex) : null;
    return [200, { items: matches.slice(startIndex, endIndex), nextCursor }];
  });

export const renderSavedFlips = (options: RenderOptions = {}) => {
  mockApi.onGet('/profit').reply(200, buildProfitSummary());
  return renderScreen(SavedFlipsScreen, { name: 'SavedFlips', ...options });
};
