import Config from 'react-native-config';

import { getReleaseConfig } from '../../../src/services/native/config.service';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from the API address', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(getReleaseConfig()).toEqual({ apiUrl: 'https://api.example.com' });
});

test.each(['http://api.example.com', '', undefined])(
  'rejects API_URL %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(getReleaseConfig).toThrow('API_URL must start with https://');
  },
);
