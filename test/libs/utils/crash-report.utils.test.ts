import {
  scrubBreadcrumb,
  scrubEvent,
} from '../../../src/libs/utils/crash-report.utils';

test.each([
  ['no user first.last+flips@example.co.uk', 'no user [redacted]'],
  ['GET /users/reseller%40example.com', 'GET /users/[redacted]'],
  ['unknown SW1A 1AA', 'unknown [redacted]'],
  ['unknown m11ae', 'unknown [redacted]'],
  ['at 51.50101,-0.14159', 'at [redacted],[redacted]'],
  ['header Bearer a1-B2_c3', 'header [redacted]'],
  ['GET /deck?lat=51.5&sort=roi', 'GET /deck?[redacted]&sort=roi'],
])('scrubs the message %p', (message, expected) => {
  expect(scrubBreadcrumb({ message })).toEqual({ message: expected });
});

test('scrubs fields inside JSON text', () => {
  const { message } = scrubBreadcrumb({
    message: '{"token":"s3cret","lat":51.5}',
  });

  expect(message).not.toMatch(/s3cret|51/);
});

test('keeps a message without personal data', () => {
  const breadcrumb = {
    message: 'POST /swipes failed with 503 at £69.10',
    timestamp: 1799496000.123,
  };

  expect(scrubBreadcrumb(breadcrumb)).toEqual(breadcrumb);
});

test.each(['email', 'postcode', 'lat', 'longitude', 'token', 'Authorization'])(
  'scrubs a nested %s field',
  key => {
    const event = scrubEvent({ breadcrumbs: [{ data: { [key]: 51 } }] });

    expect(event.breadcrumbs).toEqual([{ data: { [key]: '[redacted]' } }]);
  },
);

test("removes an event's user and request", () => {
  expect(
    scrubEvent({ level: 'error', user: { id: '1' }, request: { data: '{}' } }),
  ).toEqual({ level: 'error' });
});

test('keeps the release, which resembles an email', () => {
  expect(scrubEvent({ release: 'uk.quidflip.app@1.0.0+1' }).release).toBe(
    'uk.quidflip.app@1.0.0+1',
  );
});

test('copes with circular data', () => {
  const data: Record<string, unknown> = {};
  data.parent = data;

  expect(scrubBreadcrumb({ data })).toEqual({ data: { parent: '[circular]' } });
});
