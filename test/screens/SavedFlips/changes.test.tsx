import { fireEvent, screen, within } from '@testing-library/react-native';

import type { SavedFlipResponse } from '../../../src/api';
import {
  buildSavedFlip,
  flushUpdates,
  getRequestBodies,
  mockApi,
} from '../../support';
import {
  buildBoughtFlip,
  buildProfitSummary,
  buildSoldFlip,
} from '../../support/record-builders';
import { pressButton } from '../../support/user-actions';
import { mockSavedFlips, renderSavedFlips } from './render-saved-flips';

const FLIP_URL = '/saved-flips/saved-flip-1';

/** Refetches never finish, so the list can change only through the cache. */
const renderFlips = async (...savedFlips: SavedFlipResponse[]) => {
  mockSavedFlips(savedFlips);
  mockApi.onDelete(FLIP_URL).reply(204);
  const result = await renderSavedFlips();
  mockApi.onGet('/saved-flips').reply(() => new Promise(() => {}));
  return result;
};

const changeStatus = async (name: string) => {
  await pressButton(/^Status:/);
  fireEvent.press(
    within(screen.getByLabelText('Status')).getByRole('radio', { name }),
  );
  await flushUpdates();
};

const runDeleteAction = async () => {
  fireEvent(
    screen.getByRole('button', { name: /^Canon EOS 250D/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
  await flushUpdates();
};

test("changes a row's status", async () => {
  mockApi.onPatch(FLIP_URL).reply(200, buildSavedFlip({ status: 'passed' }));
  await renderFlips(buildSavedFlip());

  await changeStatus('Passed');

  expect(getRequestBodies('patch', FLIP_URL)).toEqual([{ status: 'passed' }]);
  expect(
    screen.getByRole('button', { name: 'Status: Passed' }),
  ).toBeOnTheScreen();
});

test('a failed status change is shown in the sheet', async () => {
  mockApi.onPatch(FLIP_URL).networkError();
  await renderFlips(buildSavedFlip());

  await changeStatus('Passed');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn't reach Quidflip/,
  );
});

test.each([
  ['Bought', 'RecordPurchase'],
  ['Sold', 'RecordSale'],
])('choosing %s opens %s', async (status, name) => {
  const { getCurrentRoute } = await renderFlips(buildSavedFlip());

  await changeStatus(status);

  expect(getCurrentRoute()).toMatchObject({
    name,
    params: { savedFlipId: 'saved-flip-1' },
  });
});

test('the accessibility action deletes a saved flip', async () => {
  await renderFlips(buildSavedFlip());

  await runDeleteAction();

  expect(mockApi.history.delete).toMatchObject([{ url: FLIP_URL }]);
  expect(screen.queryByText('Canon EOS 250D')).toBeNull();
});

test('a failed deletion keeps the row and says so', async () => {
  await renderFlips(buildSavedFlip());
  mockApi.onDelete(FLIP_URL).networkError();

  await runDeleteAction();

  expect(screen.getByText(/^Not deleted\./)).toBeOnTheScreen();
  expect(screen.getByText('Canon EOS 250D')).toBeOnTheScreen();
});

test.each([buildBoughtFlip(), buildSoldFlip()])(
  'a $status record is kept when its deletion is cancelled',
  async savedFlip => {
    await renderFlips(savedFlip);
    await runDeleteAction();

    await pressButton('Keep it');

    expect(mockApi.history.delete).toEqual([]);
    expect(screen.getByText('Canon EOS 250D')).toBeOnTheScreen();
  },
);

test("deleting a sold record updates the tax year's profit", async () => {
  await renderFlips(
    buildSoldFlip(),
    buildSavedFlip({ id: 'saved-flip-2', title: 'Squier Strat' }),
  );
  mockApi.onGet('/profit').reply(200, buildProfitSummary({ profitGBP: 323.8 }));
  await runDeleteAction();

  await pressButton('Delete record');

  expect(screen.queryByText('Canon EOS 250D')).toBeNull();
  expect(screen.getByText('£323.80')).toBeOnTheScreen();
});

test('warns that another status removes a sale from the profit', async () => {
  await renderFlips(buildSoldFlip());

  await pressButton('Status: Sold');

  expect(
    screen.getByText(/takes this sale out of your profit/),
  ).toBeOnTheScreen();
});
