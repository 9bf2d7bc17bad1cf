import axios, { HttpStatusCode } from 'axios';

import { type Client, createClient } from '../api/client';
import { getErrorStatus } from '../libs/utils/error.utils';

export const REQUEST_TIMEOUT_MS = 8000;

interface Authentication {
  token: string;
  onUnauthorized: () => void;
}

export const createApiClient = (
  apiUrl: string,
  authentication?: Authentication,
): Client => {
  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, distinct from an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorStatus(error) === HttpStatusCode.Unauthorized) {
      authentication?.onUnauthorized();
    }
    throw error;
  });

  return createClient({
    axios: instance,
    baseURL: apiUrl,
    headers: authentication && {
      Authorization: `Bearer ${authentication.token}`,
    },
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
    throwOnError: true,
  });
};
