import type { SearchResponse } from '../../api';
import { formatRadius } from '../../libs/utils/filter.utils';
import { formatPrice } from '../../libs/utils/money.utils';

const MAX_SHOWN_NEW_COUNT = 99;

const SORT_DESCRIPTIONS: Record<SearchResponse['sort'], string> = {
  score: 'Best score first',
  profit: 'Highest profit first',
  roi: 'Best ROI first',
};

export const formatSearchSummary = (search: SearchResponse): string =>
  [
    formatRadius(search.radiusMiles),
    search.minProfitGBP > 0
      ? `${formatPrice(search.minProfitGBP)}+ profit`
      : 'No minimum',
    SORT_DESCRIPTIONS[search.sort],
  ].join(' · ');

export const formatNewCount = (count: number): string =>
  count > MAX_SHOWN_NEW_COUNT ? `${MAX_SHOWN_NEW_COUNT}+ new` : `${count} new`;
