import { request as sendHttpRequest, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

export const SERVER_ADDRESS = 'https://kehrtag.test';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; base64?: string };
  responseType: 'text' | 'base64';
}

// axios looks for this when it is loaded.
Object.assign(globalThis, { XMLHttpRequest });

/** Stands in for the native half of XMLHttpRequest, and routes `SERVER_ADDRESS` to `serverUrl`. */
export function connectNetworking(serverUrl: string): void {
  const requestsById = new Map<number, ClientRequest>();

  function sendRequest(id: number, { url, data, responseType, method, headers }: NativeRequest) {
    if (!url.startsWith(`${SERVER_ADDRESS}/`)) throw new Error(`Unexpected request to ${url}`);
    const emitEvent = (name: string, ...values: unknown[]) =>
      DeviceEventEmitter.emit(name, [id, ...values]);
    const reportError = (error: Error) => emitEvent('didCompleteNetworkResponse', error.message);

    const request = sendHttpRequest(url.replace(SERVER_ADDRESS, serverUrl), { method, headers });
    requestsById.set(id, request);
    request.on('error', reportError).on('response', (response) => {
      buffer(response).then((body) => {
        emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
        emitEvent(
          'didReceiveNetworkData',
          body.toString(responseType === 'text' ? 'utf8' : 'base64'),
        );
        emitEvent('didCompleteNetworkResponse');
      }, reportError);
    });
    request.end(data.base64 === undefined ? data.string : Buffer.from(data.base64, 'base64'));
  }

  function sendIosRequest(request: NativeRequest, reportId: (id: number) => void) {
    const id = requestsById.size + 1;
    reportId(id);
    sendRequest(id, request);
  }

  const { Networking } = NativeModules;
  Networking.abortRequest.mockImplementation((id: number) => requestsById.get(id)?.destroy());
  Networking.sendRequest.mockImplementation(
    Platform.OS === 'ios'
      ? sendIosRequest
      : (method, url, id, headers, data, responseType) =>
          sendRequest(id, {
            method,
            url,
            headers: Object.fromEntries(headers),
            data,
            responseType,
          }),
  );
}
