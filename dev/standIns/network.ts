import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { network as browserNetwork } from '../../src/infrastructure/network';
import type { HttpTransport, Network } from '../../src/ports/network';
import { getAddresses } from '../addresses';
import { createStoredState } from '../shell/previewState';

/** Blocks the API alone, so that the page still reloads and prints, as a phone does offline. */
export const airplaneMode = createStoredState('airplaneMode', false);
export const wifi = createStoredState('wifi', false);

export const network: Network = {
  isOnline: async () => !airplaneMode.getValue() && browserNetwork.isOnline(),
  isOnWifi: async () => wifi.getValue(),
  subscribe(listener) {
    const reportState = (): void => void network.isOnline().then(listener);
    const subscriptions = [
      airplaneMode.subscribe(reportState),
      wifi.subscribe(reportState),
      browserNetwork.subscribe(reportState),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};

const sendRequest: AxiosAdapter = async (config) => {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (airplaneMode.getValue()) throw networkError;

  const connection = new AbortController();
  const unsubscribe = airplaneMode.subscribe(() => connection.abort());
  const signals = [connection.signal, ...(config.signal ? [config.signal as AbortSignal] : [])];
  try {
    return await getAdapter('xhr')({ ...config, signal: AbortSignal.any(signals) });
  } catch (error) {
    throw connection.signal.aborted ? networkError : error;
  } finally {
    unsubscribe();
  }
};

export const http: HttpTransport = {
  allowedProtocols: ['https:', 'http:'],
  defaultServerUrl: getAddresses().serverUrl,
  adapter: sendRequest,
};
