import { endOfToday, formatISO, parseISO, startOfToday } from 'date-fns';
import { z } from 'zod';

/** From a DateField's value to the ISO date of a purchase or a sale. */
export const recordDateSchema = z
  .date()
  .refine(date => date <= endOfToday(), 'Pick today or an earlier date.')
  .transform(date => formatISO(date, { representation: 'date' }));

/** Returns today when `isoDate` is null. */
export const parseRecordDate = (isoDate: string | null): Date =>
  isoDate ? parseISO(isoDate) : startOfToday();
