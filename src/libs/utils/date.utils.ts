import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameYear,
  parseISO,
} from 'date-fns';

// Beyond this many days a weekday alone could mean two different dates.
const MAX_WEEKDAY_ONLY_DAYS = 6;

/** "8 Jan", or "8 Dec 2026" outside the year of `now`. */
export const formatShortDate = (isoDate: string, now = new Date()): string => {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
};

/** "8 January 2027". */
export const formatLongDate = (isoDate: string): string =>
  format(parseISO(isoDate), 'd MMMM yyyy');

/** "today", "yesterday", or the short date. */
export const formatRelativeDay = (
  isoDate: string,
  now = new Date(),
): string => {
  const ageDays = differenceInCalendarDays(now, parseISO(isoDate));
  return ['today', 'yesterday'][ageDays] ?? formatShortDate(isoDate, now);
};

/** "just now", "2 hours ago", "yesterday", "15 days ago". */
export const formatAge = (isoDateTime: string, now = new Date()): string => {
  const date = parseISO(isoDateTime);
  if (differenceInMinutes(now, date) < 1) {
    return 'just now';
  }
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) {
    return formatDistanceStrict(date, now, {
      addSuffix: true,
      roundingMethod: 'floor',
    });
  }
  return ageDays === 1 ? 'yesterday' : `${ageDays} days ago`;
};

/** "Sat 14:00" within the next six days, otherwise "Sat 23 Jan 14:00". */
export const formatCollectionTime = (
  collectAt: Date,
  now = new Date(),
): string => {
  const daysAhead = differenceInCalendarDays(collectAt, now);
  const isWeekdayUnique = daysAhead >= 0 && daysAhead <= MAX_WEEKDAY_ONLY_DAYS;
  return format(collectAt, isWeekdayUnique ? 'EEE HH:mm' : 'EEE d MMM HH:mm');
};
