import type {
  Allowance,
  Card,
  CardDetail,
  DeckResponse,
  ListingResponse,
  SavedFlipResponse,
  ValuationResponse,
} from '../../src/api';

export const buildListing = (
  overrides: Partial<ListingResponse> = {},
): ListingResponse => ({
  id: 'listing-1',
  sourceUrl: 'https://classifieds.example/listing-1',
  title: 'Canon EOS 250D',
  photoUrl: 'https://photos.example/listing-1.jpg',
  askingGBP: 100,
  lat: 51.53,
  lng: -0.11,
  postedAt: '2027-01-09T10:00:00Z',
  description: 'Boxed, with its charger.',
  sellerDisplay: 'Private seller',
  ...overrides,
});

/** The defaults: a £200 median, £100 asking and £69.10 profit, from 20 sales. */
export const buildValuation = (
  overrides: Partial<ValuationResponse> = {},
): ValuationResponse => ({
  id: 'valuation-1',
  matchedQuery: 'canon eos 250d',
  askingGBP: 100,
  soldMedianGBP: 200,
  profitGBP: 69.1,
  roiPct: 69.1,
  flipScore: 67,
  issues: [],
  computedAt: '2027-01-09T11:00:00Z',
  feesGBP: 25.9,
  postageGBP: 5,
  feeRate: { finalValueRate: 0.128, perOrderFeeGBP: 0.3 },
  parcelBand: 'small',
  soldSampleCount: 20,
  soldComparables: null,
  saleHistory: null,
  salesPerWeek: 1.6,
  exclusions: [],
  priceRange: { lowGBP: 190, highGBP: 210 },
  profitRange: { lowGBP: 60.38, highGBP: 77.82 },
  breakEvenGBP: 169.1,
  scoreParts: {
    roiPoints: 17.3,
    confidencePoints: 30,
    freshnessPoints: 20,
    penaltyPoints: 0,
    isLossCapped: false,
  },
  ...overrides,
});

export const buildLockedValuation = (
  overrides: Partial<ValuationResponse> = {},
): ValuationResponse =>
  buildValuation({
    feesGBP: null,
    postageGBP: null,
    feeRate: null,
    parcelBand: null,
    soldSampleCount: null,
    salesPerWeek: null,
    exclusions: null,
    priceRange: null,
    profitRange: null,
    breakEvenGBP: null,
    scoreParts: null,
    ...overrides,
  });

export const buildCard = (overrides: Partial<Card> = {}): Card => {
  const listing = overrides.listing ?? buildListing();
  return {
    listingId: listing.id,
    listing,
    valuation: buildValuation({ askingGBP: listing.askingGBP }),
    distanceMiles: 2.4,
    rank: 1,
    locked: false,
    viewed: false,
    ...overrides,
  };
};

/** Builds cards titled "Item 1", "Item 2" and so on, with matching IDs. */
export const buildCards = (
  count: number,
  overrides: Partial<Card> = {},
): Card[] =>
  Array.from({ length: count }, (_, index) => {
    const rank = index + 1;
    const buildCardValuation = overrides.locked
      ? buildLockedValuation
      : buildValuation;
    return buildCard({
      rank,
      listing: buildListing({
        id: `listing-${rank}`,
        title: `Item ${rank}`,
        photoUrl: `https://photos.example/listing-${rank}.jpg`,
      }),
      valuation: buildCardValuation({ id: `valuation-${rank}` }),
      ...overrides,
    });
  });

export const buildCardDetail = (
  overrides: Partial<CardDetail> = {},
): CardDetail => ({
  available: true,
  isValuationOutdated: false,
  savedFlipId: null,
  allowance: null,
  ...buildCard({ rank: null, viewed: true, ...overrides }),
});

export const buildAllowance = (remaining: number): Allowance => ({
  limit: 10,
  remaining,
  resetsAt: '2027-01-10T00:00:00Z',
});

export const buildDeck = (
  overrides: Partial<DeckResponse> = {},
): DeckResponse => ({
  cards: [buildCard()],
  nextCursor: null,
  filters: {
    searchId: null,
    name: 'Best nearby',
    radiusMiles: 10,
    sort: 'score',
    minProfitGBP: 5,
  },
  allowance: null,
  hasNextFlip: false,
  isRefreshing: false,
  ...overrides,
});

export const buildSavedFlip = (
  overrides: Partial<SavedFlipResponse> = {},
): SavedFlipResponse => {
  const listing = overrides.listingSnapshot ?? buildListing();
  return {
    id: 'saved-flip-1',
    listingId: listing.id,
    listingSnapshot: listing,
    title: listing.title,
    snapshot: buildValuation({ askingGBP: listing.askingGBP }),
    status: 'saved',
    savedAt: '2027-01-09T11:30:00Z',
    locked: false,
    available: true,
    currentAskingGBP: listing.askingGBP,
    distanceMiles: 2.4,
    offerGBP: null,
    collectAt: null,
    paidGBP: null,
    boughtOn: null,
    soldGBP: null,
    soldOn: null,
    feesGBP: null,
    postageGBP: null,
    actualProfitGBP: null,
    ...overrides,
  };
};
