export type ErrorParams = Record<string, string | number>;

/**
 * An expected failure. `message` is for developers and API clients. The app shows users the
 * translation of `code`, filled with `params`.
 */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is AppError {
  return error instanceof AppError && error.code === code;
}
