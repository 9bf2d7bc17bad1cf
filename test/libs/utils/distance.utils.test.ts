import { formatDistance } from '../../../src/libs/utils/distance.utils';

test.each([
  [0, 'Under 0.1 miles'],
  [1, '1 mile'],
  [2.44, '2.4 miles'],
  [30, '30 miles'],
  [30.2, '30.2 miles'],
])('formatDistance(%p) is %s', (distanceMiles, expected) => {
  expect(formatDistance(distanceMiles)).toBe(expected);
});
