import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { NativeModules } from 'react-native';
import { connectNetworking, SERVER_ADDRESS } from '../../test/phone/support/nativeNetworking';
import type { ApiClient } from '../api/apiClient';
import { requestChunkDownload, requestChunkUpload } from '../api/fileApi';
import { sendHttpRequest } from '../api/httpClient';
import { requestPull } from '../api/syncApi';
import { httpAdapter } from './httpAdapter';

const FILE = { entity: 'photo', recordId: 'photo', fileKey: 'key.jpg' } as const;
const BYTES = Uint8Array.of(255, 216, 0);
const PAGE = { changes: {}, removed: {}, since: '2027-01-08T09:30:00.412Z', more: false };

const http = { allowedProtocols: ['https:'], defaultServerUrl: '', adapter: httpAdapter };
const api: ApiClient = { sendRequest: (config) => sendHttpRequest(http, SERVER_ADDRESS, config) };

let uploadedBytes: number[];
const server = createServer(async (request, response) => {
  uploadedBytes = [...(await buffer(request))];
  if (request.method === 'PATCH') response.end('{"isStored":true}');
  else if (request.url?.startsWith('/sync/pull')) response.end(JSON.stringify(PAGE));
  else response.writeHead(206, { 'content-range': 'bytes 7-9/10' }).end(Buffer.from(BYTES));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  connectNetworking(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
afterAll(() => void server.close().closeAllConnections());

test("an upload bypasses React Native's networking, which would use Base64", async () => {
  const status = await requestChunkUpload(api, FILE, { offset: 0, bytes: BYTES, fileSize: 3 });
  expect([status, uploadedBytes]).toEqual([{ isStored: true }, [...BYTES]]);
  expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});

test("a download bypasses React Native's networking, which would use Base64", async () => {
  const chunk = await requestChunkDownload(api, FILE, { offset: 7, maxBytes: 100 });
  expect(chunk).toEqual({ offset: 7, bytes: BYTES, fileSize: 10 });
  expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});

test("a pull bypasses React Native's networking, which lacks Brotli on Android", async () => {
  expect(await requestPull(api, {})).toEqual(PAGE);
  expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});
