import { once } from 'node:events';
import { request as sendHttpRequest, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

export const SERVER_ADDRESS = 'https://kehrtag.test';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
  responseType: 'text' | 'base64';
}

// axios looks for this when it is loaded.
Object.assign(globalThis, { XMLHttpRequest });

/** The bodies that the app has sent through expo/fetch. */
export const fetchBodies: Buffer[] = [];

let connectedUrl = '';
let isLongPollCut = false;

/** No long poll ends from now on, as when the system has suspended the app and its sockets. */
export function cutLongPoll(): void {
  isLongPollCut = true;
}

function routeUrl(url: string): string {
  if (!url.startsWith(`${SERVER_ADDRESS}/`)) throw new Error(`Unexpected request to ${url}`);
  return url.replace(SERVER_ADDRESS, connectedUrl);
}

/** Stands in for the native half of expo/fetch. */
class NativeFetchRequest {
  private request?: ClientRequest;

  constructor(private readonly response: object) {}

  async start(url: string, init: { method: string; headers: string[][] }, body: Uint8Array | null) {
    if (body) fetchBodies.push(Buffer.from(body));
    const headers = Object.fromEntries(init.headers);
    this.request = sendHttpRequest(routeUrl(url), { method: init.method, headers });
    const [response] = await once(this.request.end(body ?? undefined), 'response');
    const bytes = await buffer(response);
    Object.defineProperties(this.response, {
      status: { value: response.statusCode },
      _rawHeaders: { value: Object.entries(response.headers) },
      arrayBuffer: { value: async () => new Uint8Array(bytes).buffer },
      text: { value: async () => bytes.toString() },
    });
  }

  cancel() {
    this.request?.destroy();
  }
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest: NativeFetchRequest });

/** Stands in for the native half of XMLHttpRequest, and routes `SERVER_ADDRESS` to `serverUrl`. */
export function connectNetworking(serverUrl: string): void {
  const requestsById = new Map<number, ClientRequest>();

  function sendRequest(id: number, { url, data, responseType, method, headers }: NativeRequest) {
    const emitEvent = (name: string, ...values: unknown[]) =>
      DeviceEventEmitter.emit(name, [id, ...values]);
    const reportError = (error: Error) => emitEvent('didCompleteNetworkResponse', error.message);

    const request = sendHttpRequest(routeUrl(url), { method, headers });
    requestsById.set(id, request);
    request.on('error', reportError).on('response', (response) => {
      buffer(response).then((body) => {
        if (isLongPollCut && url.includes('waitSeconds=')) return;
        emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
        emitEvent(
          'didReceiveNetworkData',
          body.toString(responseType === 'text' ? 'utf8' : 'base64'),
        );
        emitEvent('didCompleteNetworkResponse');
      }, reportError);
    });
    request.end(data.string);
  }

  function sendIosRequest(request: NativeRequest, reportId: (id: number) => void) {
    const id = requestsById.size + 1;
    reportId(id);
    sendRequest(id, request);
  }

  connectedUrl = serverUrl;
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
