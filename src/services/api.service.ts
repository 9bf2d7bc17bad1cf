import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  HttpStatusCode,
} from 'axios';

import { type Client, createClient } from '../api/client';
import { getErrorStatus } from '../libs/utils/error.utils';

const REQUEST_TIMEOUT_MS = 8000;

interface Authentication {
  token: string;
  onUnauthorized: () => void;
}

// A proxy's page with status 200 must not be cached or confirm a swipe.
const rejectNonJsonBody = (response: AxiosResponse): AxiosResponse => {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new AxiosError(
      'response body must be JSON or empty',
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return response;
};

/** Android reports a timeout as a network error, so only the elapsed time identifies it. */
const addTimeoutDetection = ({ interceptors }: AxiosInstance): void => {
  const deadlinesMs = new WeakMap<object, number>();
  interceptors.request.use(config => {
    deadlinesMs.set(config, Date.now() + REQUEST_TIMEOUT_MS);
    return config;
  });
  interceptors.response.use(undefined, (error: AxiosError) => {
    const deadlineMs = error.config && deadlinesMs.get(error.config);
    if (
      error.code === AxiosError.ERR_NETWORK &&
      deadlineMs &&
      Date.now() >= deadlineMs
    ) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  });
};

export const createApiClient = (
  apiUrl: string,
  authentication?: Authentication,
): Client => {
  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, distinct from an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
  addTimeoutDetection(instance);
  instance.interceptors.response.use(rejectNonJsonBody, (error: unknown) => {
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
