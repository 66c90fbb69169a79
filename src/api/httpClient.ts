import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import * as yup from 'yup';
import { parseServerAddress } from '../domain/account/serverAddress';
import { AppError, type ErrorParams } from '../domain/errors/appError';
import type { HttpTransport } from '../ports/network';

const DEFAULT_TIMEOUT_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = yup
  .object({
    code: yup.string().required(),
    message: yup.string().defined(),
    params: yup.mixed<ErrorParams>(),
  })
  .json();

/** Sends one request and returns the response body, or throws an `AppError`. */
export async function sendHttpRequest<Body>(
  http: HttpTransport,
  serverUrl: string,
  config: AxiosRequestConfig,
): Promise<Body> {
  const response = await axios
    .request<Body>({
      timeout: DEFAULT_TIMEOUT_MS,
      ...config,
      adapter: http.adapter,
      baseURL: parseServerAddress(serverUrl, http.allowedProtocols),
      allowAbsoluteUrls: false,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? new AppError('serverUnreachable', error.message) : error;
    });
  if (response.status < 200 || response.status >= 300) throw createResponseError(response);
  return response.data;
}

function createResponseError({ status, data, config }: AxiosResponse): AppError {
  const body: unknown =
    config.responseType === 'arraybuffer' ? strFromU8(new Uint8Array(data)) : data;
  if (errorBodySchema.isValidSync(body)) {
    const { code, message, params } = errorBodySchema.cast(body);
    return new AppError(code, message, { ...params, status });
  }
  const code = GATEWAY_STATUSES.includes(status) ? 'serverUnreachable' : 'unexpectedResponse';
  return new AppError(code, `HTTP status ${status} without an error code`, { status });
}
