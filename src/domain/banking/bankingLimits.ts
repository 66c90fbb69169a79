/** In one pain.008 file, and so in the statement line that credits it. */
export const MAX_BATCH_COLLECTIONS = 5000;

export const STATEMENT_LIMITS = {
  fileMegabytes: 10,
  unpackedMegabytes: 50,
  archiveFileCount: 1000,
  lineCount: 20_000,
  nestingDepth: 30,
} as const;
