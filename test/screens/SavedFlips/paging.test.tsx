import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSavedFlip,
  flushUpdates,
  mockApi,
} from '../../support';
import { pressButton } from '../../support/user-actions';
import {
  mockSavedFlips,
  PAGE_SIZE,
  renderSavedFlips,
} from './render-saved-flips';

const FLIP_COUNT = 2000;
const ROW_HEIGHT = 116;
const VIEWPORT = { width: 390, height: 650 };
const RENDER_BATCH_INTERVAL_MS = 50;

const savedFlips = Array.from({ length: FLIP_COUNT }, (_, index) =>
  buildSavedFlip({ id: `saved-flip-${index + 1}`, title: `Item ${index + 1}` }),
);

const getList = () => screen.getByLabelText('Saved flips');

const reachEnd = async () => {
  fireEvent(getList(), 'endReached');
  await flushUpdates();
};

/** Reports the measurements that the native list would, then scrolls to the last row. */
const scrollToEnd = async () => {
  const contentSize = {
    width: VIEWPORT.width,
    height: FLIP_COUNT * ROW_HEIGHT,
  };
  fireEvent(getList(), 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(
    getList(),
    'contentSizeChange',
    contentSize.width,
    contentSize.height,
  );
  const [firstCell] = screen.UNSAFE_getAllByProps({ cellKey: 'saved-flip-1' });
  fireEvent(
    firstCell,
    'cellLayout',
    {
      nativeEvent: {
        layout: { x: 0, y: 0, width: VIEWPORT.width, height: ROW_HEIGHT },
      },
    },
    'saved-flip-1',
    0,
  );
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentSize,
      layoutMeasurement: VIEWPORT,
      contentOffset: { x: 0, y: contentSize.height - VIEWPORT.height },
    },
  });
  for (let batchCount = 0; batchCount < 10; batchCount++) {
    await advanceTime(RENDER_BATCH_INTERVAL_MS);
  }
};

beforeEach(() => {
  mockSavedFlips(savedFlips);
});

test('loads one page at first', async () => {
  await renderSavedFlips();

  expect(getList().props.data).toHaveLength(PAGE_SIZE);
});

test('pages through 2,000 flips with fewer than 50 rows mounted', async () => {
  await renderSavedFlips();

  for (let pageCount = 1; pageCount < FLIP_COUNT / PAGE_SIZE; pageCount++) {
    await reachEnd();
  }
  await scrollToEnd();

  expect(screen.getByText('Item 2000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(50);
});

test('a page that fails to load can be retried', async () => {
  await renderSavedFlips();
  mockApi.onGet('/saved-flips').reply(500);
  await reachEnd();
  mockSavedFlips(savedFlips);

  await pressButton('Retry');

  expect(getList().props.data).toHaveLength(2 * PAGE_SIZE);
});
