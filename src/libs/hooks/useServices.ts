import { createContext } from 'react';

import type { DeviceServices } from '../../services/device.types';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<DeviceServices | null>(null);

export const useServices = (): DeviceServices =>
  useRequiredContext(ServicesContext, 'ServicesContext');
