import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { FigureRow } from '../../../src/components/flip/FigureRow';
import { ListingPhoto } from '../../../src/components/flip/ListingPhoto';
import { ProfitHeadline } from '../../../src/components/flip/ProfitHeadline';
import { getScoreColor } from '../../../src/components/flip/ScoreRing';
import { lightColors } from '../../../src/libs/theme';
import {
  buildLockedValuation,
  buildValuation,
} from '../../support/flip-builders';

test.each([
  [60, 'profit'],
  [59, 'accent'],
  [40, 'accent'],
  [39, 'loss'],
])('a score of %p has the %s colour', (score, expected) => {
  expect(getScoreColor(score)).toBe(expected);
});

test.each([
  [69.1, '+£69.10', lightColors.profit],
  [-12, '−£12.00', lightColors.loss],
])('the headline shows %p as %s in %s', (profitGBP, text, color) => {
  render(<ProfitHeadline valuation={buildValuation({ profitGBP })} />);

  expect(screen.getByText(text)).toHaveStyle({ color });
});

test('the figure row shows costs as deductions', () => {
  render(<FigureRow valuation={buildValuation()} onUnlock={jest.fn()} />);

  expect(screen.root).toHaveTextContent(
    'Sold for£200Asking−£100Fees−£25.90Postage−£5',
  );
});

test('a locked figure row blurs fees and postage and offers Unlock', () => {
  render(<FigureRow valuation={buildLockedValuation()} onUnlock={jest.fn()} />);

  expect(screen.getAllByLabelText('Locked')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
});

test('a photo that fails to load becomes the placeholder', () => {
  render(<ListingPhoto photoUrl="https://photos.example/missing.jpg" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();
});

test('a narrow locked row with long amounts blurs both costs as one', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });
  const valuation = buildLockedValuation({ soldMedianGBP: 28_499.99 });

  render(<FigureRow valuation={valuation} onUnlock={jest.fn()} />);

  expect(screen.root).toHaveTextContent(
    'Sold for£28,499.99Asking−£100CostsUnlock',
  );
});

test('a photo is decoded at its displayed size', () => {
  render(<ListingPhoto photoUrl="https://photos.example/large.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props.resizeMethod).toBe('resize');
});
