import type { AxiosRequestConfig } from 'axios';
import type { TokenPair } from '../domain/account/account';
import { AppError, hasErrorCode } from '../domain/errors/appError';
import type { HttpTransport } from '../ports/network';
import { requestTokenRefresh } from './accountApi';
import type { ApiClient } from './apiClient';
import { sendHttpRequest } from './httpClient';

export type SessionEndCode = 'sessionExpired' | 'accessRevoked';

export interface ApiClientOptions {
  http: HttpTransport;
  serverUrl: string;
  tokens: TokenPair;
  /** New tokens are used only after they were saved, so that a crash cannot lose them. */
  saveTokens(tokens: TokenPair): Promise<void>;
  onSessionEnded(code: SessionEndCode): void;
}

interface ClosableApiClient extends ApiClient {
  /** Aborts the running requests and refuses new ones. */
  close(): void;
}

export function createApiClient(options: ApiClientOptions): ClosableApiClient {
  const { http, serverUrl } = options;
  const runningRequests = new Set<AbortController>();
  let { tokens } = options;
  let runningRefresh: Promise<void> | null = null;
  let isClosed = false;

  async function runAbortable<Body>(
    send: (signal: AbortSignal) => Promise<Body>,
    callerSignal?: AxiosRequestConfig['signal'],
  ): Promise<Body> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (isClosed || callerSignal?.aborted) abortRequest();
    // React Native has no `AbortSignal.any`.
    callerSignal?.addEventListener?.('abort', abortRequest);
    runningRequests.add(controller);
    try {
      return await send(controller.signal);
    } finally {
      runningRequests.delete(controller);
      callerSignal?.removeEventListener?.('abort', abortRequest);
    }
  }

  function sendWithToken<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return runAbortable(
      (signal) => sendHttpRequest<Body>(http, serverUrl, { ...config, headers, signal }),
      config.signal,
    );
  }

  async function refreshTokens(): Promise<void> {
    const newTokens = await runAbortable((signal) =>
      requestTokenRefresh(http, serverUrl, tokens.refreshToken, signal),
    );
    if (isClosed) return;
    await options.saveTokens(newTokens);
    tokens = newTokens;
  }

  async function sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<Body> {
    const usedTokens = tokens;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (!isUnauthorized(error) || hasErrorCode(error, 'accessRevoked')) throw error;
    }
    if (tokens === usedTokens) {
      runningRefresh ??= refreshTokens().finally(() => (runningRefresh = null));
      await runningRefresh;
    }
    return sendWithToken(config);
  }

  return {
    async sendRequest<Body>(config: AxiosRequestConfig) {
      try {
        return await sendWithRefresh<Body>(config);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        const code = hasErrorCode(error, 'accessRevoked') ? 'accessRevoked' : 'sessionExpired';
        options.onSessionEnded(code);
        throw new AppError(code, 'The server refused the tokens', { status: 401 });
      }
    },
    close() {
      isClosed = true;
      runningRequests.forEach((controller) => controller.abort());
    },
  };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof AppError && error.params.status === 401;
}
