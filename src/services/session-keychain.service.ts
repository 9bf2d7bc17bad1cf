import type { DeviceServices, TokenStore } from './device.types';

const SIGNED_OUT_MARKER_KEY = 'quidflip/signed-out';

/**
 * Wraps `tokenStore` so that a session which the keychain failed to delete is
 * never restored for the next person who opens the app.
 */
export const createSessionKeychain = ({
  tokenStore,
  storage,
  crashReporter,
}: DeviceServices): TokenStore => ({
  getSession: async () =>
    (await storage.getItem(SIGNED_OUT_MARKER_KEY)) === null
      ? tokenStore.getSession()
      : null,

  setSession: async session => {
    await tokenStore.setSession(session);
    await storage.removeItem(SIGNED_OUT_MARKER_KEY);
  },

  clearSession: async () => {
    try {
      await tokenStore.clearSession();
    } catch (error) {
      crashReporter.captureError(error);
      await storage.setItem(SIGNED_OUT_MARKER_KEY, 'true');
    }
  },
});
