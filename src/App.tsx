import { AppProviders } from './providers/AppProviders';
import { ThemeProvider } from './providers/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import type { DeviceServices } from './services/device.types';

interface AppProps {
  services: DeviceServices;
}

export const App = ({ services }: AppProps) => (
  <ThemeProvider>
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  </ThemeProvider>
);
