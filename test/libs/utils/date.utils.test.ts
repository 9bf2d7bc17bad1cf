import {
  formatAge,
  formatCollectionTime,
  formatLongDate,
  formatRelativeDay,
  formatShortDate,
} from '../../../src/libs/utils/date.utils';

// A Saturday, in the local time zone.
const now = new Date('2027-01-09T12:00:00');

test.each([
  ['2027-01-08', '8 Jan'],
  ['2026-12-08', '8 Dec 2026'],
])('formatShortDate(%s) is %s', (isoDate, expected) => {
  expect(formatShortDate(isoDate, now)).toBe(expected);
});

test('formatLongDate spells out the month', () => {
  expect(formatLongDate('2026-04-06')).toBe('6 April 2026');
});

test.each([
  ['2027-01-09T00:01:00', 'today'],
  ['2027-01-08T23:59:00', 'yesterday'],
  ['2027-01-04T10:00:00', '4 Jan'],
])('formatRelativeDay(%s) is %s', (isoDate, expected) => {
  expect(formatRelativeDay(isoDate, now)).toBe(expected);
});

test.each([
  ['2027-01-10T12:00:00', 'just now'],
  ['2027-01-09T11:59:30', 'just now'],
  ['2027-01-09T11:35:00', '25 minutes ago'],
  ['2027-01-09T09:10:00', '2 hours ago'],
  ['2027-01-08T23:00:00', 'yesterday'],
  ['2026-12-25T18:00:00', '15 days ago'],
])('formatAge(%s) is %s', (isoDateTime, expected) => {
  expect(formatAge(isoDateTime, now)).toBe(expected);
});

test.each([
  ['2027-01-09T14:00:00', 'Sat 14:00'],
  ['2027-01-15T23:30:00', 'Fri 23:30'],
  ['2027-01-16T09:00:00', 'Sat 16 Jan 09:00'],
  ['2027-01-23T14:00:00', 'Sat 23 Jan 14:00'],
  ['2027-01-08T14:00:00', 'Fri 8 Jan 14:00'],
])('formatCollectionTime(%s) is %s', (isoDateTime, expected) => {
  expect(formatCollectionTime(new Date(isoDateTime), now)).toBe(expected);
});
