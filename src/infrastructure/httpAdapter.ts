import { getAdapter, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';

// With these nulls, which axios documents and its types lack, a body goes straight to `fetch`.
const FETCH_CONFIG = {
  env: { fetch, Request: null, Response: null },
} as unknown as AxiosRequestConfig;

/**
 * React Native's XMLHttpRequest passes bytes as Base64, which it codes on the JavaScript thread,
 * and on Android it cannot read Brotli. expo/fetch has neither fault, but on Android it ends a
 * cut-off body without an error. So it serves only the requests whose responses show that they are
 * incomplete.
 */
export const httpAdapter: AxiosAdapter = (config) => {
  const isFileTransfer = config.data instanceof ArrayBuffer || config.headers.has('Range');
  const isPull = config.url?.startsWith('/sync/pull');
  const sendRequest =
    isFileTransfer || isPull ? getAdapter('fetch', FETCH_CONFIG) : getAdapter('xhr');
  return sendRequest(config);
};
