import { screen } from '@testing-library/react-native';

import type { SearchResponse } from '../../../src/api';
import { SearchEditorScreen } from '../../../src/screens/SearchEditor/SearchEditorScreen';
import { queryKeys } from '../../../src/services/query-keys';
import {
  buildErrorBody,
  buildSubscriber,
  getRequestBodies,
  mockApi,
  renderScreen,
} from '../../support';
import { buildSearch } from '../../support/search-builders';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../support/user-actions';

const RADIUS_MESSAGE = 'Enter a whole number of miles from 1 to 100.';

const renderEditor = (search?: SearchResponse) =>
  renderScreen(SearchEditorScreen, {
    name: 'SearchEditor',
    params: search && { search },
    account: buildSubscriber({ defaultRadiusMiles: 15 }),
  });

const saveWithField = async (label: string, text: string) => {
  await fillField('Item', 'ps5');
  await fillField(label, text);
  await pressButton('Save search');
};

describe('a new search', () => {
  beforeEach(() => {
    mockApi.onPost('/searches').reply(201, buildSearch());
  });

  test('defaults to the account radius, no minimum profit and no alerts', async () => {
    await renderEditor();

    await saveWithField('Item', ' makita drill ');

    expect(getRequestBodies('post', '/searches')).toEqual([
      {
        query: 'makita drill',
        radiusMiles: 15,
        minProfitGBP: 0,
        sort: 'score',
        alertsEnabled: false,
      },
    ]);
  });

  test('is in the cached list when the editor closes', async () => {
    const { getCurrentRoute, queryClient } = await renderEditor();
    queryClient.setQueryData(queryKeys.searches, []);

    await saveWithField('Item', 'ps5');

    expect(getCurrentRoute()?.name).toBe('Tabs');
    expect(queryClient.getQueryData(queryKeys.searches)).toEqual([
      buildSearch(),
    ]);
  });

  test('can cover the whole UK', async () => {
    await renderEditor();
    await selectOption('Whole UK');

    await saveWithField('Item', 'ps5');

    expect(getRequestBodies('post', '/searches')).toMatchObject([
      { radiusMiles: null },
    ]);
  });

  test.each([
    ['Item', 'tv', { query: 'tv' }],
    ['Item', 'a'.repeat(60), { query: 'a'.repeat(60) }],
    ['Radius', '1', { radiusMiles: 1 }],
    ['Radius', '100', { radiusMiles: 100 }],
    ['Minimum profit', ' £1,000 ', { minProfitGBP: 1000 }],
  ])('accepts %s %j', async (label, text, expectedFields) => {
    await renderEditor();

    await saveWithField(label, text);

    expect(getRequestBodies('post', '/searches')).toMatchObject([
      expectedFields,
    ]);
  });

  test.each([
    ['Item', ' a ', 'Enter at least 2 characters.'],
    ['Item', 'a'.repeat(61), 'Use 60 characters or fewer.'],
    ['Radius', '0', RADIUS_MESSAGE],
    ['Radius', '101', RADIUS_MESSAGE],
    ['Radius', '2.5', RADIUS_MESSAGE],
    ['Radius', '', RADIUS_MESSAGE],
    ['Minimum profit', '1000.01', 'Enter an amount from £0 to £1,000.'],
    ['Minimum profit', '-1', 'Enter an amount in pounds, like 25 or 12.50.'],
  ])('rejects %s %j', async (label, text, expectedMessage) => {
    await renderEditor();

    await saveWithField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(mockApi.history.post).toEqual([]);
  });

  test.each([
    ['search_limit_reached', 409, /search limit/],
    ['invalid_search_query', 422, /name of an item/],
    ['subscription_required', 403, /Plus/],
  ])(
    'keeps its text and explains %s',
    async (code, status, expectedMessage) => {
      mockApi.onPost('/searches').reply(status, buildErrorBody(code));
      await renderEditor();

      await saveWithField('Item', '???');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByLabelText('Item')).toHaveDisplayValue('???');
    },
  );
});

describe('an existing search', () => {
  test('keeps its alerts when another field changes', async () => {
    mockApi.onPut('/searches/search-1').reply(200, buildSearch());
    await renderEditor(buildSearch({ alertsEnabled: true }));

    await selectOption('ROI');
    await pressButton('Save search');

    expect(getRequestBodies('put', '/searches/search-1')).toEqual([
      {
        query: 'ps5',
        radiusMiles: 25,
        minProfitGBP: 30,
        sort: 'roi',
        alertsEnabled: true,
      },
    ]);
  });

  test('is deleted only after confirmation', async () => {
    mockApi.onDelete('/searches/search-1').reply(204);
    const { getCurrentRoute } = await renderEditor(buildSearch());
    await pressButton('Delete search');
    expect(mockApi.history.delete).toHaveLength(0);

    await pressButton('Delete');

    expect(mockApi.history.delete).toHaveLength(1);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('closes at once when unchanged', async () => {
    const { getCurrentRoute } = await renderEditor(buildSearch());

    await pressButton('Close');

    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test.each([
    ['Keep editing', 'SearchEditor'],
    ['Discard', 'Tabs'],
  ])(
    'asks before closing with changes, and %s leads to %s',
    async (answer, expectedRouteName) => {
      const { getCurrentRoute } = await renderEditor(buildSearch());
      await fillField('Item', 'ps5 slim');
      await pressButton('Close');

      await pressButton(answer);

      expect(getCurrentRoute()?.name).toBe(expectedRouteName);
    },
  );
});
