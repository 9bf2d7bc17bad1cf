import type { SavedFlipResponse } from '../../../src/api';
import { MessageSellerScreen } from '../../../src/screens/MessageSeller/MessageSellerScreen';
import {
  buildCardDetail,
  buildListing,
  buildSavedFlip,
  mockApi,
  renderScreen,
} from '../../support';

/** The card's profit is £69.10 at `askingGBP`. */
export const renderForCard = (askingGBP = 150) => {
  mockApi
    .onGet('/flips/listing-1')
    .reply(200, buildCardDetail({ listing: buildListing({ askingGBP }) }));
  return renderScreen(MessageSellerScreen, {
    name: 'MessageSeller',
    params: { listingId: 'listing-1' },
  });
};

export const renderForSavedFlip = (overrides: Partial<SavedFlipResponse>) => {
  mockApi
    .onGet('/saved-flips/saved-flip-1')
    .reply(200, buildSavedFlip(overrides));
  return renderScreen(MessageSellerScreen, {
    name: 'MessageSeller',
    params: { savedFlipId: 'saved-flip-1' },
  });
};
