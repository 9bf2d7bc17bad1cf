import { createApiClient } from '../../src/services/api.service';
import {
  purchaseProduct,
  restorePurchases,
  verifyPendingPurchases,
} from '../../src/services/purchase.service';
import { buildSubscriber } from '../support/account-builders';
import { createFakeServices } from '../support/fake-services';
import { buildErrorBody, getRequestBodies, mockApi } from '../support/mock-api';

const VERIFY_PATH = '/entitlements/verify';
const { entitlement } = buildSubscriber();

const createContext = () => ({
  ...createFakeServices(),
  client: createApiClient(''),
  userId: 'user-1',
});

const createContextWithPendingPurchase = async () => {
  const context = createContext();
  mockApi.onPost(VERIFY_PATH).networkError();
  await expect(purchaseProduct(context, 'plus_yearly')).rejects.toThrow();
  mockApi.onPost(VERIFY_PATH).reply(200, entitlement);
  mockApi.resetHistory();
  return context;
};

test('a pending purchase is verified once', async () => {
  const context = await createContextWithPendingPurchase();

  await verifyPendingPurchases(context);
  await verifyPendingPurchases(context);

  expect(getRequestBodies('post', VERIFY_PATH)).toEqual([
    { receipt: 'receipt-plus_yearly' },
  ]);
});

test('a pending purchase is not sent for another user', async () => {
  const context = await createContextWithPendingPurchase();

  await verifyPendingPurchases({ ...context, userId: 'user-2' });

  expect(mockApi.history.post).toEqual([]);
});

test.each([
  ['invalid_session', 401],
  ['purchases_unavailable', 403],
  ['rate_limited', 429],
  ['database_unavailable', 503],
])('a purchase stays pending after %s', async (code, status) => {
  const context = await createContextWithPendingPurchase();
  mockApi.onPost(VERIFY_PATH).reply(status, buildErrorBody(code));
  await expect(verifyPendingPurchases(context)).rejects.toThrow();
  mockApi.onPost(VERIFY_PATH).reply(200, entitlement);

  expect(await verifyPendingPurchases(context)).toEqual(entitlement);
});

test.each([
  ['invalid_receipt', 400],
  ['transaction_conflict', 409],
])('a purchase is dropped after %s', async (code, status) => {
  const context = await createContextWithPendingPurchase();
  mockApi.onPost(VERIFY_PATH).reply(status, buildErrorBody(code));

  await verifyPendingPurchases(context);
  await verifyPendingPurchases(context);

  expect(mockApi.history.post).toHaveLength(1);
});

test('a pending subscription prevents the purchase of another plan', async () => {
  const context = await createContextWithPendingPurchase();

  await purchaseProduct(context, 'plus_monthly');

  expect(context.billing.purchase.mock.calls).toEqual([['plus_yearly']]);
});

test('buying a single flip keeps a pending subscription', async () => {
  const context = await createContextWithPendingPurchase();

  await purchaseProduct(context, 'single_flip');
  await verifyPendingPurchases(context);

  expect(getRequestBodies('post', VERIFY_PATH)).toEqual([
    { receipt: 'receipt-single_flip' },
    { receipt: 'receipt-plus_yearly' },
  ]);
});

test('a purchase is verified although the device cannot store it', async () => {
  const context = createContext();
  context.storage.setItem.mockRejectedValue(new Error('disk full'));
  mockApi.onPost(VERIFY_PATH).reply(200, entitlement);

  expect(await purchaseProduct(context, 'plus_yearly')).toEqual({
    status: 'verified',
    entitlement,
  });
});

test('one refused receipt does not stop a restore', async () => {
  const context = createContext();
  context.billing.restore.mockResolvedValue(['refused', 'valid']);
  mockApi
    .onPost(VERIFY_PATH, { receipt: 'refused' })
    .reply(409, buildErrorBody('transaction_conflict'));
  mockApi.onPost(VERIFY_PATH, { receipt: 'valid' }).reply(200, entitlement);

  expect(await restorePurchases(context)).toEqual(entitlement);
});
