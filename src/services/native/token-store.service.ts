import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../device.types';

const service = 'uk.quidflip.app.session';

export const tokenStore: TokenStore = {
  async getSession() {
    const credentials = await getGenericPassword({ service });
    return credentials
      ? { userId: credentials.username, token: credentials.password }
      : null;
  },

  async setSession({ userId, token }) {
    const result = await setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },

  async clearSession() {
    await resetGenericPassword({ service });
  },
};
