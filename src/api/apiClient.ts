import type { AxiosRequestConfig } from 'axios';

/**
 * Sends authenticated requests with a timeout and returns the response body. It throws an
 * `AppError` whose code is:
 * - `serverUnreachable` if no response arrived in time
 * - `sessionExpired` if a 401 persists after one token refresh
 * - `accessRevoked` if the user was deactivated or the device revoked
 * - otherwise the server's `code`, with the HTTP status in `params.status`
 */
export interface ApiClient {
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}
