import { screen } from '@testing-library/react-native';

import { TaxYearBanner } from '../../../src/screens/SavedFlips/TaxYearBanner';
import { mockApi, renderComponent } from '../../support';
import { buildProfitSummary } from '../../support/record-builders';

test.each([
  [0, 0, 'Track your real profit'],
  [2, 260, '£260.00 in stock'],
])(
  'with no sale and %d items bought for £%d it shows "%s"',
  async (itemCount, paidGBP, expectedText) => {
    const stock = { itemCount, paidGBP, estimatedProfitGBP: 0 };
    mockApi
      .onGet('/profit')
      .reply(200, buildProfitSummary({ soldCount: 0, profitGBP: 0, stock }));

    await renderComponent(<TaxYearBanner />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
