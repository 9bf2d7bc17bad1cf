import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  buildCard,
  buildCards,
  buildErrorBody,
  buildValuation,
  mockApi,
  returnToForeground,
} from '../../support';
import {
  dragCard,
  finishAnimations,
  getSentSwipes,
  getTopTitle,
  mockDeck,
  mockSwipeRoutes,
  pressButtonAndWait,
  renderDeck,
  swipeCard,
} from '../../support/deck';

beforeEach(() => {
  mockDeck();
  mockSwipeRoutes();
});

describe('card', () => {
  test.each([
    'Canon EOS 250D',
    '2.4 miles · Posted 2 hours ago',
    '+£69.10',
    '67',
    '£200',
    '−£100',
    '−£25.90',
    '−£5',
  ])('shows %s', async text => {
    mockDeck({ cards: [buildCard()] });

    await renderDeck();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens Card detail when pressed', async () => {
    const { getCurrentRoute } = await renderDeck();

    await pressButtonAndWait(/^Item 1/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'CardDetail',
      params: { listingId: 'listing-1' },
    });
  });

  test('counts the issues that do not fit a short photo', async () => {
    const valuation = buildValuation({
      issues: ['faulty_words', 'too_cheap', 'stale_post'],
    });
    mockDeck({ cards: [buildCard({ valuation })] });
    await renderDeck();

    fireEvent(screen.getByTestId('card-photo'), 'layout', {
      nativeEvent: { layout: { height: 140 } },
    });

    expect(screen.getByText('May be faulty')).toBeOnTheScreen();
    expect(screen.getByText('+2 more')).toBeOnTheScreen();
  });
});

describe('gesture', () => {
  test.each([
    {
      name: 'a long drag right',
      translationX: 140,
      velocityX: 0,
      direction: 'right',
    },
    {
      name: 'a long drag left',
      translationX: -140,
      velocityX: 0,
      direction: 'left',
    },
    {
      name: 'a short flick',
      translationX: 40,
      velocityX: 1200,
      direction: 'right',
    },
  ])(
    '$name swipes $direction',
    async ({ translationX, velocityX, direction }) => {
      await renderDeck();

      await swipeCard(translationX, velocityX);

      expect(getSentSwipes()).toMatchObject([{ direction }]);
      expect(getTopTitle()).toBe('Item 2');
    },
  );

  test.each([
    {
      name: 'a drag under a third of the width',
      translationX: 120,
      velocityX: 0,
    },
    { name: 'a flick back to the centre', translationX: 160, velocityX: -1200 },
  ])('$name keeps the card', async ({ translationX, velocityX }) => {
    await renderDeck();

    await swipeCard(translationX, velocityX);

    expect(getSentSwipes()).toEqual([]);
    expect(getTopTitle()).toBe('Item 1');
  });

  test.each([
    [20, 0],
    [60, 0.5],
    [100, 1],
  ])(
    'a drag of %d points gives the Save disc opacity %d',
    async (translationX, opacity) => {
      await renderDeck();

      await dragCard(translationX);

      expect(screen.getByTestId('swipe-indicator-right')).toHaveAnimatedStyle({
        opacity,
      });
    },
  );

  test.each(['Save', 'Skip', /^Item 1/])(
    'releasing a drag over %s does not press it',
    async name => {
      const { getCurrentRoute } = await renderDeck();
      const releaseCard = await dragCard(60);

      await releaseCard();
      // A busy JavaScript thread delivers the press late.
      jest.setSystemTime(Date.now() + 1000);
      fireEvent.press(screen.getByRole('button', { name }));
      await finishAnimations();

      expect(getSentSwipes()).toEqual([]);
      expect(getCurrentRoute()?.name).toBe('Deck');
    },
  );
});

describe('buttons', () => {
  test('Save names the valuation on screen and sends no figures', async () => {
    await renderDeck();

    await pressButtonAndWait('Save');

    expect(getSentSwipes()).toEqual([
      {
        id: expect.any(String),
        listingId: 'listing-1',
        valuationId: 'valuation-1',
        direction: 'right',
      },
    ]);
  });

  test('Skip swipes left', async () => {
    await renderDeck();

    await pressButtonAndWait('Skip');

    expect(getSentSwipes()).toMatchObject([{ direction: 'left' }]);
  });

  test.each([
    ['Save', 'success'],
    ['Skip', 'impact'],
  ])('%s gives the %s haptic', async (name, feedback) => {
    const { services } = await renderDeck();

    await pressButtonAndWait(name);

    expect(services.haptics.triggerFeedback.mock.calls).toEqual([[feedback]]);
  });
});

describe('refetch', () => {
  test('does not replace the top card with a better one', async () => {
    await renderDeck();
    mockDeck({ cards: buildCards(5).reverse() });

    await returnToForeground();

    expect(getTopTitle()).toBe('Item 1');
    await pressButtonAndWait('Skip');
    expect(getTopTitle()).toBe('Item 5');
  });

  test('does not return a card whose swipe is queued', async () => {
    mockApi.onPost('/swipes').networkError();
    await renderDeck();
    await pressButtonAndWait('Skip');

    await returnToForeground();

    expect(
      screen.queryByText('Item 1', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('failed swipe', () => {
  test('is counted in a banner until a retry succeeds', async () => {
    mockApi
      .onPost('/swipes')
      .reply(503, buildErrorBody('database_unavailable'));
    await renderDeck();
    await pressButtonAndWait('Save');
    await pressButtonAndWait('Skip');
    expect(screen.getByText('2 swipes waiting to sync')).toBeOnTheScreen();

    mockSwipeRoutes();
    await advanceTime(5000);

    expect(screen.queryByText(/waiting to sync/)).toBeNull();
  });

  test('is explained when the server refuses it', async () => {
    mockApi.onPost('/swipes').reply(404, buildErrorBody('not_found'));
    await renderDeck();

    await pressButtonAndWait('Save');

    expect(
      screen.getByText("Couldn't save “Item 1”. It's no longer available."),
    ).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  test('reads the card as one summary', async () => {
    const valuation = buildValuation({
      flipScore: 52,
      issues: ['faulty_words'],
    });
    mockDeck({ cards: [buildCard({ valuation })] });

    await renderDeck();

    expect(screen.getByRole('button', { name: /^Canon/ })).toHaveAccessibleName(
      'Canon EOS 250D. Estimated profit £69.10 if it works. Asking £100. Flip score 52. 2.4 miles away. May be faulty',
    );
  });

  test.each([
    ['save', 'right'],
    ['skip', 'left'],
  ])('the %s action swipes %s', async (actionName, direction) => {
    await renderDeck();

    fireEvent(
      screen.getByRole('button', { name: /^Item 1/ }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );
    await finishAnimations();

    expect(getSentSwipes()).toMatchObject([{ direction }]);
  });

  test('announces the result and the next card', async () => {
    await renderDeck();

    await pressButtonAndWait('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Saved\. Next: Item 2\./),
    );
  });
});
