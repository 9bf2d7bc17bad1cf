import { render, screen } from '@testing-library/react-native';

import type { ValuationResponse } from '../../../../src/api';
import { ValuationReport } from '../../../../src/components/flip/report/ValuationReport';
import { buildValuationWithSales } from '../../../support/record-builders';
import { pressButton } from '../../../support/user-actions';

const scoreParts = {
  roiPoints: 17.3,
  confidencePoints: 30,
  freshnessPoints: 20,
  penaltyPoints: 0,
  isLossCapped: false,
};

const renderReport = (overrides: Partial<ValuationResponse> = {}) =>
  render(
    <ValuationReport
      valuation={buildValuationWithSales(overrides)}
      isLoadingSales={false}
    />,
  );

test.each([
  'Sold for (median)£200.00',
  'Asking price−£100.00',
  'Fees · 12.8% + 30p−£25.90',
  'Postage · small parcel−£5.00',
  'You keep · 69.1% ROI£69.10',
])('the breakdown has the row %s', expected => {
  renderReport();

  expect(screen.root).toHaveTextContent(expected, { exact: false });
});

test('shows a dash for the ROI of a £0 listing', () => {
  renderReport({ askingGBP: 0, roiPct: null });

  expect(screen.getByText('You keep · ROI —')).toBeOnTheScreen();
});

test('shows the likely profit range', () => {
  renderReport();

  expect(
    screen.getByText('Likely +\u2060£60.38 to +\u2060£77.82'),
  ).toBeOnTheScreen();
});

test('shows the break-even price', () => {
  renderReport();

  expect(
    screen.getByText('You break even if you pay £169.10.'),
  ).toBeOnTheScreen();
});

test('explains a break-even price below zero', () => {
  renderReport({ breakEvenGBP: -2 });

  expect(screen.getByText(/even if you pay nothing/)).toBeOnTheScreen();
});

test('shows the sample count and the sales rate', () => {
  renderReport();

  expect(screen.getByText('20 sold in 90 days')).toBeOnTheScreen();
  expect(screen.getByText('About 2 a week')).toBeOnTheScreen();
});

test('describes the plot to screen readers', () => {
  renderReport();

  expect(
    screen.getByLabelText(/Median £200, middle half £190 to £210, asking £100/),
  ).toBeOnTheScreen();
});

test("ends an older valuation's plot at its own date", () => {
  renderReport({ computedAt: '2027-01-02T09:00:00Z' });

  expect(screen.getByText('2 Jan')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();
});

test('lists the three newest sales with their date and price', () => {
  renderReport();

  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(['Sale 1', '8 Jan', '£191'].join(''));
});

test('expands the list to ten sales', async () => {
  renderReport();

  await pressButton('Show 10 sales');

  expect(screen.getAllByRole('listitem')).toHaveLength(10);
});

test('says what was left out of the price', () => {
  renderReport({ exclusions: [{ reason: 'box_only', count: 4 }] });

  expect(screen.getByText('4 box only')).toBeOnTheScreen();
});

test('omits the exclusions when there are none', () => {
  renderReport({ exclusions: [] });

  expect(screen.queryByText('Left out of the price')).toBeNull();
});

test("rounds the score's parts so that they add up to the score", () => {
  renderReport({
    flipScore: 42,
    scoreParts: { ...scoreParts, roiPoints: 17.6, confidencePoints: 4.5 },
  });

  expect(screen.getByLabelText('Return: 17 out of 50')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Number of sales: 5 out of 30'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Freshness: 20 out of 20')).toBeOnTheScreen();
});

test("subtracts the issues' penalty from the score", () => {
  renderReport({
    issues: ['no_photo', 'far_away'],
    scoreParts: { ...scoreParts, penaltyPoints: 30 },
  });

  expect(screen.root).toHaveTextContent(/2 warnings−30/);
});

test("explains the cap on a loss's score", () => {
  renderReport({
    flipScore: 20,
    scoreParts: { ...scoreParts, isLossCapped: true },
  });

  expect(screen.getByText(/no profit scores 20 at most/)).toBeOnTheScreen();
});

test.each([
  ['faulty_words', 'May be faulty', /price the repair/],
  ['locked_words', 'May be locked', /try your own SIM/],
  ['too_cheap', 'Very cheap', /never send a deposit/],
  ['low_sample', 'Few sales', /room for a lower price/],
  ['no_photo', 'No photo', /Ask for photos/],
  ['stale_post', 'Old listing', /still for sale/],
  ['far_away', 'Far away', /cost of the trip/],
] as const)(
  'explains %s as "%s" with what to check',
  (issue, label, advice) => {
    renderReport({ issues: [issue] });

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  },
);

test.each(['faulty_words', 'locked_words'] as const)(
  '%s makes the profit conditional and excludes repairs',
  issue => {
    renderReport({ issues: [issue] });

    expect(screen.getByText(/if it works$/)).toBeOnTheScreen();
    expect(screen.getByText(/repair costs are not included/)).toBeOnTheScreen();
  },
);

test('shows the estimate notice', () => {
  renderReport();

  expect(screen.getByText(/Profits are estimates/)).toBeOnTheScreen();
});

test("makes a faulty item's total conditional", () => {
  renderReport({ issues: ['faulty_words'] });

  expect(screen.getByText('If it works · 69.1% ROI')).toBeOnTheScreen();
});
