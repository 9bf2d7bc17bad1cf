import { AppProviders } from './providers/AppProviders';
import { RootNavigator } from './RootNavigator';
import type { DeviceServices } from './services/device.types';

interface AppProps {
  services: DeviceServices;
}

export const App = ({ services }: AppProps) => (
  <AppProviders services={services}>
    <RootNavigator />
  </AppProviders>
);
