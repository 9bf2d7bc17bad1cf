import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { advanceTime } from '../../support';
import {
  dragCard,
  mockDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
} from '../../support/deck';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const getFirstCardMotion = () => {
  const card = screen.getByTestId('card-listing-1', {
    includeHiddenElements: true,
  });
  const { opacity, transform } = getAnimatedStyle(card);
  return Object.assign({ opacity }, ...(transform as object[]));
};

const startAnimation = async (buttonName: string) => {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(100);
};

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  mockDeck();
  mockSwipeRoutes();
});

test('the card follows the finger and tilts at most 12 degrees', async () => {
  await renderDeck();

  await dragCard(300);

  expect(getFirstCardMotion()).toMatchObject({
    translateX: 300,
    rotate: '12deg',
  });
});

test.each([
  ['Save', 1],
  ['Skip', -1],
])(
  'undo returns the card from the side of %s',
  async (buttonName, expectedSign) => {
    await renderDeck();
    await pressButtonAndWait(buttonName);

    await startAnimation('Undo last swipe');

    expect(Math.sign(getFirstCardMotion().translateX)).toBe(expectedSign);
  },
);

test('with reduced motion the card fades without moving', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderDeck();

  await startAnimation('Save');

  expect(getFirstCardMotion().translateX).toBe(0);
  expect(getFirstCardMotion().opacity).toBeLessThan(1);
});
