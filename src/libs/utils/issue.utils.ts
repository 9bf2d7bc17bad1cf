import type { Issue } from '../../api';

interface IssueWording {
  label: string;
  explanation: string;
  /** What to check before paying. */
  advice: string;
}

export const ISSUE_WORDING: Readonly<Record<Issue, IssueWording>> = {
  faulty_words: {
    label: 'May be faulty',
    explanation:
      'The seller mentions a fault or damage. The sold price is for working items, and repair costs are not included.',
    advice: "Ask exactly what's wrong, price the repair and see it running.",
  },
  locked_words: {
    label: 'May be locked',
    explanation:
      'The seller mentions a lock or a block. The sold price is for working items, and unlocking or repair costs are not included.',
    advice:
      'Watch the seller sign out and reset it, then try your own SIM or account.',
  },
  too_cheap: {
    label: 'Very cheap',
    explanation:
      'It costs under 40% of what it usually sells for. It could be a bargain, a fake or a scam.',
    advice:
      "See it in person, make sure it's genuine and complete, and never send a deposit.",
  },
  low_sample: {
    label: 'Few sales',
    explanation:
      'Fewer than 5 have sold in the last 90 days, so the sold price is less certain.',
    advice: 'Leave room for a lower price and a slower sale.',
  },
  no_photo: {
    label: 'No photo',
    explanation: "There's no photo, so you can't see the model or condition.",
    advice: 'Ask for photos, including the model number, before you travel.',
  },
  stale_post: {
    label: 'Old listing',
    explanation:
      'It was posted more than 14 days ago. It may have sold, or other buyers may have found a problem.',
    advice: "Ask if it's still for sale. The seller may take a lower offer.",
  },
  far_away: {
    label: 'Far away',
    explanation:
      "It's more than 30 miles from you. Travel is not included in the profit.",
    advice: 'Take off the cost of the trip, and agree the price before you go.',
  },
};

/** Whether the profit assumes that a possibly unusable item works. */
export const isProfitConditional = (issues: readonly Issue[]): boolean =>
  issues.includes('faulty_words') || issues.includes('locked_words');

/** Returns the suffix of a profit's label, which is empty when unconditional. */
export const formatProfitCondition = (issues: readonly Issue[]): string =>
  isProfitConditional(issues) ? ' if it works' : '';
