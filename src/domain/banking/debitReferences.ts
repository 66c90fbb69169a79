import type { Collection } from './mandates';

const MAX_ID_LENGTH = 35;

// The bank repeats these ids in its statement.

/** `KT-3F1C2A7B8E11`. A bank refuses a second file with the same id. */
export function buildMessageId(batchId: string): string {
  return `KT-${batchId.slice(-12).toUpperCase()}`;
}

/** `270324F`. A file has one block, and the statement one credit, for each date and sequence type. */
export function buildBlockKey({ date, sequenceType }: Collection): string {
  return date.slice(2).replaceAll('-', '') + sequenceType.charAt(0);
}

/** The prefix tells it from the reference of a customer's own transfer. */
export function buildEndToEndId({ invoiceNumber }: Collection): string {
  return `LS-${invoiceNumber}`.slice(0, MAX_ID_LENGTH);
}
