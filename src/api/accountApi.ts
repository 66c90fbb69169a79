import type { AxiosRequestConfig } from 'axios';
import type { DeviceStatus, LoginResponse, TokenPair } from '../domain/account/account';
import type {
  CodeRedemption,
  CodeRequest,
  DeviceClaim,
  Login,
  PasswordChange,
} from '../domain/account/accountSchemas';
import { AppError } from '../domain/errors/appError';
import type { HttpTransport } from '../ports/network';
import type { ApiClient } from './apiClient';
import { sendHttpRequest } from './httpClient';

/** With a `code`, the password becomes the account's new one. */
export function requestLogin(
  http: HttpTransport,
  serverUrl: string,
  data: (Login | CodeRedemption) & DeviceClaim,
): Promise<LoginResponse> {
  const url = 'code' in data ? '/auth/redeem-code' : '/auth/login';
  return requestTokens(http, serverUrl, { url, data });
}

export function requestTokenRefresh(
  http: HttpTransport,
  serverUrl: string,
  refreshToken: string,
  signal: AbortSignal,
): Promise<TokenPair> {
  return requestTokens(http, serverUrl, { url: '/auth/refresh', data: { refreshToken }, signal });
}

export async function requestLogout(
  http: HttpTransport,
  serverUrl: string,
  refreshToken: string,
): Promise<void> {
  const data = { refreshToken };
  await sendHttpRequest(http, serverUrl, { method: 'POST', url: '/auth/logout', data });
}

export function requestDeviceStatus(
  http: HttpTransport,
  serverUrl: string,
  deviceId: string,
): Promise<DeviceStatus> {
  const data = { deviceId };
  return sendHttpRequest(http, serverUrl, { method: 'POST', url: '/auth/device-status', data });
}

export async function requestResetCode(
  http: HttpTransport,
  serverUrl: string,
  data: CodeRequest,
): Promise<void> {
  await sendHttpRequest(http, serverUrl, { method: 'POST', url: '/auth/forgot-password', data });
}

export async function requestPasswordChange(api: ApiClient, data: PasswordChange): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/auth/change-password', data });
}

async function requestTokens<Body extends TokenPair>(
  http: HttpTransport,
  serverUrl: string,
  config: AxiosRequestConfig,
): Promise<Body> {
  const body = await sendHttpRequest<Body | null>(http, serverUrl, { method: 'POST', ...config });
  // A mistyped address can lead to a website that answers every path with 200.
  if (!body?.accessToken || !body.refreshToken) {
    throw new AppError('unexpectedResponse', `The response of ${config.url} has no tokens`);
  }
  return body;
}
