import { isAxiosError } from 'axios';
import { formatDistanceStrict, secondsToMilliseconds } from 'date-fns';

import { getErrorMessage } from './error.utils';

export const CODE_LENGTH = 6;

export const getRetryAfterSeconds = (error: unknown): number | null =>
  (isAxiosError(error) && Number(error.response?.headers['retry-after'])) ||
  null;

const formatRetryTime = (error: unknown): string => {
  const delaySeconds = getRetryAfterSeconds(error);
  if (delaySeconds === null) {
    return 'later';
  }
  return formatDistanceStrict(secondsToMilliseconds(delaySeconds), 0, {
    addSuffix: true,
    roundingMethod: 'ceil',
  });
};

export const getSignInErrorMessage = (error: unknown): string => {
  const retryTime = formatRetryTime(error);
  return getErrorMessage(error, {
    invalid_code: "That code isn't right. Check it and try again.",
    code_expired: 'That code has expired. Send a new one.',
    too_many_attempts: 'Too many tries with that code. Send a new one.',
    too_many_codes: `You've asked for too many codes. Try again ${retryTime}.`,
    too_many_failures: `Too many wrong codes. Try again ${retryTime}.`,
    rate_limited: `Too many tries from this connection. Try again ${retryTime}.`,
    mail_unavailable: "We couldn't send the email. Try again in a moment.",
  });
};

/**
 * Returns the code after an edit changed the input from `previousCode` to
 * `text`. Digits appended to a complete code, or a pasted code, replace it.
 */
export const applyCodeEdit = (previousCode: string, text: string): string => {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  const isReplacement =
    appendedDigits.length >= CODE_LENGTH ||
    (appendedDigits !== '' && previousCode.length === CODE_LENGTH);
  return (isReplacement ? appendedDigits : digits).slice(0, CODE_LENGTH);
};
