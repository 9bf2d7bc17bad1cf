import { unavailableBilling } from '../../src/services/unavailable-billing.service';

test('offers no products', async () => {
  expect(await unavailableBilling.getProducts()).toEqual([]);
});

test('reports a purchase as unavailable', async () => {
  expect(await unavailableBilling.purchase('plus_monthly')).toEqual({
    status: 'unavailable',
  });
});
