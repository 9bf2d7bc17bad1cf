import type { IconName } from '../../components/Icon';
import { getErrorCode, getErrorMessage } from '../../libs/utils/error.utils';
import type { LocationReason } from '../../types/navigation.types';
import type { DeviceLocationOutcome } from './useLocationUpdate';

export interface PostcodePrompt {
  icon: IconName;
  title: string;
  message: string;
}

export const POSTCODE_MESSAGES_BY_CODE: Record<string, string> = {
  outside_uk: 'Only UK locations are supported',
  invalid_postcode: 'Enter a full postcode, like SW1A 1AA.',
  unknown_postcode: "We can't find that postcode. Check it and try again.",
};

const DEFAULT_PROMPT: PostcodePrompt = {
  icon: 'home-outline',
  title: 'Enter your postcode',
  message: "We'll find flips around it. Sellers never see it.",
};

const PROMPTS_BY_CAUSE: Partial<
  Record<LocationReason | DeviceLocationOutcome, PostcodePrompt>
> = {
  denied: {
    ...DEFAULT_PROMPT,
    message: 'No problem. A postcode works just as well as your location.',
  },
  blocked: {
    icon: 'navigate-outline',
    title: 'Location is turned off',
    message: "Enter a postcode, or allow location in your phone's settings.",
  },
  permission_revoked: {
    icon: 'navigate-outline',
    title: 'Enter your postcode',
    message: "Quidflip can't use your location any more. A postcode works too.",
  },
  position_unavailable: {
    icon: 'compass-outline',
    title: "We couldn't find you",
    message: 'Enter a postcode, or check that location is on and try again.',
  },
  outside_uk: {
    icon: 'earth-outline',
    title: 'UK only',
    message: 'You seem to be outside the UK. Enter a UK postcode to see flips.',
  },
};

/** Explains why a postcode is needed. The latest device attempt overrides `reason`. */
export const getPostcodePrompt = (
  reason: LocationReason,
  deviceOutcome: DeviceLocationOutcome | undefined,
  deviceError: Error | null,
): PostcodePrompt => {
  const isOutsideUk = getErrorCode(deviceError) === 'outside_uk';
  if (deviceError && !isOutsideUk) {
    return {
      icon: 'alert-circle-outline',
      title: "We couldn't save your location",
      message: getErrorMessage(deviceError),
    };
  }
  const cause = isOutsideUk ? 'outside_uk' : deviceOutcome ?? reason;
  return PROMPTS_BY_CAUSE[cause] ?? DEFAULT_PROMPT;
};
