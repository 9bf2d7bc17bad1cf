import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod';

type MessagesByCode = Readonly<Record<string, string>>;

const errorBodySchema = z.object({ code: z.string() });

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_FAULT_MESSAGE =
  'Quidflip is having trouble. Please try again in a moment.';

const MESSAGES_BY_CODE: MessagesByCode = {
  timeout: 'This is taking too long. Check your connection and try again.',
  network_error:
    "We couldn't reach Quidflip. Check your connection and try again.",
  subscription_required: 'This needs Quidflip Plus.',
  daily_limit_reached: "You've used today's free flips.",
  location_required: 'Set your location first.',
  outside_uk: 'Only UK locations are supported',
  not_found: "We couldn't find that. It may have been removed.",
  listing_unavailable: 'This listing is no longer available.',
  no_valuation: "We can't price this listing any more.",
  no_unlock_credits: 'You have no credits left.',
  no_next_flip:
    'There are no more flips nearby right now. Your credit is safe.',
  invalid_session: 'Please sign in again.',
  rate_limited: "That's a lot at once. Wait a moment and try again.",
  database_unavailable: SERVER_FAULT_MESSAGE,
  internal_error: SERVER_FAULT_MESSAGE,
};

const RETRYABLE_CLIENT_STATUSES: readonly number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** Returns the HTTP status, or null when no response arrived. */
export const getErrorStatus = (error: unknown): number | null =>
  isAxiosError(error) ? error.response?.status ?? null : null;

/** Returns the API's error code, or `timeout`, `network_error` or `unknown`. */
export const getErrorCode = (error: unknown): string => {
  if (!isAxiosError(error)) {
    return 'unknown';
  }
  if (error.response) {
    return (
      errorBodySchema.safeParse(error.response.data).data?.code ?? 'unknown'
    );
  }
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
};

/** Words `error` for users. `overrides` holds a screen's own wording by code. */
export const getErrorMessage = (
  error: unknown,
  overrides: MessagesByCode = {},
): string => {
  const code = getErrorCode(error);
  return overrides[code] ?? MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
};

/**
 * Whether the API refused the request for good. A 4xx without an error code
 * comes from a proxy or a captive portal, so it does not count.
 */
export const isRefusal = (error: unknown): boolean => {
  const status = getErrorStatus(error);
  return (
    status !== null &&
    status < HttpStatusCode.InternalServerError &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    getErrorCode(error) !== 'unknown'
  );
};
