export const ESTIMATE_NOTICE =
  'Profits are estimates drawn from recent sales. Test each item before you pay.';

export const NON_AFFILIATION_NOTICE =
  'Quidflip is not affiliated with, or endorsed by, any marketplace whose listings or sales it shows.';
