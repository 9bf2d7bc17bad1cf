import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ToastHost } from '../components/ToastHost';
import { ServicesContext } from '../libs/hooks/useServices';
import { useTheme } from '../libs/theme';
import type { DeviceServices } from '../services/device.types';
import { SessionProvider } from './SessionProvider';
import { useQueryManagers } from './useQueryManagers';

interface AppProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

export const AppProviders = ({ services, children }: AppProvidersProps) => {
  const { colors, isDark } = useTheme();
  useQueryManagers(services.network);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.background }]}
      >
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <SessionProvider>{children}</SessionProvider>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
