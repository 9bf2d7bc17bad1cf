import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

type MessagesByCode = Readonly<Record<string, string>>;

const errorBodySchema = z.object({ code: z.string() });

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: MessagesByCode = {
  timeout: 'This is taking too long. Check your connection and try again.',
  network_error:
    "We couldn't reach Quidflip. Check your connection and try again.",
  subscription_required: 'This needs Quidflip Plus.',
};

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
