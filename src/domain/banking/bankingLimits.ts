/** In one pain.008 file. */
export const MAX_BATCH_COLLECTIONS = 5000;

/** A statement's file has the size limit of a customer list. */
export const STATEMENT_LIMITS = {
  unpackedMegabytes: 50,
  archiveFileCount: 1000,
  lineCount: 20_000,
  nestingDepth: 30,
} as const;

/** In the manual match of one statement line. */
export const MAX_INVOICES_PER_LINE = 500;
