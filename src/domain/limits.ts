export const MEBIBYTE = 1024 * 1024;

/** Enforced on the device and on the server. */
export const LIMITS = {
  shortTextLength: 500,
  longTextLength: 20_000,
  nestingDepth: 12,
  /** A push request wraps a field's value in four levels. */
  fieldNestingDepth: 8,
  operationIdLength: 100,
  operationsPerPush: 500,
  rowsPerPull: 10_000,
  propertiesPerDayPull: 100,
  recordsPerComparison: 2000,
  recordBytes: 2 * MEBIBYTE,
  requestBodyBytes: 8 * MEBIBYTE,
  fileBytes: 40 * MEBIBYTE,
} as const;

export const MAX_FILE_MEGABYTES = LIMITS.fileBytes / MEBIBYTE;
