import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers every API client that the app creates. An unmatched request gets a 404. */
export const mockApi = new AxiosMockAdapter(axios);

/** Returns the parsed JSON bodies of the `method` requests to `url`, oldest first. */
export const getRequestBodies = (
  method: 'post' | 'put' | 'patch',
  url: string,
) =>
  mockApi.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));

export const buildErrorBody = (code: string) => ({ code, detail: code });
