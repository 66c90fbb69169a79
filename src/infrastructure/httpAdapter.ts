import { getAdapter, type AxiosAdapter } from 'axios';
import { fetch } from 'expo/fetch';

/**
 * React Native's XMLHttpRequest passes bytes as Base64, which it codes on the JavaScript thread.
 * expo/fetch passes them as they are, but on Android it ends a cut-off body without an error. So
 * it serves only the requests whose responses show that they are incomplete.
 */
export const httpAdapter: AxiosAdapter = (config) => {
  const isFileTransfer = config.data instanceof ArrayBuffer || config.headers.has('Range');
  const sendRequest = isFileTransfer ? getAdapter('fetch', { env: { fetch } }) : getAdapter('xhr');
  return sendRequest(config);
};
