import type { CheckResponse, NoMatchReason } from '../../api';

interface NoValuationWording {
  title: string;
  advice: string;
}

const WORDING_BY_REASON: Record<NoMatchReason, NoValuationWording> = {
  too_few_sales: {
    title: 'Too few sales to price it',
    advice:
      'We need 3 sales of the same item in the last 90 days. Check the spelling, and add the brand and model number.',
  },
  no_product: {
    title: 'Which one is it?',
    advice:
      'That name fits too many things. Add the brand and model number, usually printed on the back or the base.',
  },
  inconsistent_prices: {
    title: 'Sold prices vary too much',
    advice:
      'Those sales look like different versions. Add the exact model, size or storage.',
  },
  multiple_items: {
    title: 'One item at a time',
    advice:
      'That looks like more than one item. Check each of them separately.',
  },
};

export const getNoValuationWording = ({
  noCardReason,
}: CheckResponse): NoValuationWording =>
  WORDING_BY_REASON[noCardReason ?? 'too_few_sales'];
