import { createContext } from 'react';

import type { Client } from '../../api/client';
import { useRequiredContext } from './useRequiredContext';

export const ApiClientContext = createContext<Client | null>(null);

/** Returns the `client` argument of the generated API functions. */
export const useApiClient = (): Client =>
  useRequiredContext(ApiClientContext, 'ApiClientContext');
