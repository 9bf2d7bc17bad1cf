import Config from 'react-native-config';

import type { AppConfig } from '../device.types';

export const getReleaseConfig = (): AppConfig => {
  const apiUrl = Config.API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, got "${apiUrl}"`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, '') };
};
