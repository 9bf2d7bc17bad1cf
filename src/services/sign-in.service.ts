import { sendCode } from '../api';
import type { Client } from '../api/client';
import { getErrorCode } from '../libs/utils/error.utils';
import { getRetryAfterSeconds } from '../libs/utils/sign-in.utils';

const RESEND_COOLDOWN_SECONDS = 60;

/** Emails a code, and returns the seconds until another can be requested. */
export const requestSignInCode = async (
  client: Client,
  email: string,
): Promise<number> => {
  try {
    await sendCode({ client, body: { email } });
    return RESEND_COOLDOWN_SECONDS;
  } catch (error) {
    // During the cooldown the previous code is still valid.
    if (getErrorCode(error) === 'resend_cooldown') {
      return getRetryAfterSeconds(error) ?? RESEND_COOLDOWN_SECONDS;
    }
    throw error;
  }
};
