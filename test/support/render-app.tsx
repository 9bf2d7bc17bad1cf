import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { advanceTime, flushUpdates } from './device-events';
import type { FakeServices } from './fake-services';
import { prepareSession, type RenderOptions } from './render';

const CACHE_WRITE_DELAY_MS = 2000;

/** Starts the whole app on the fake device as it is. */
export const launchApp = async (services: FakeServices) => {
  render(<App services={services} />);
  await flushUpdates();
};

export const renderApp = async (options: RenderOptions = {}) => {
  const services = await prepareSession(options);
  await launchApp(services);
  return { services };
};

/** Closes the app once the throttled write of the query cache has finished. */
export const closeApp = async () => {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
};
