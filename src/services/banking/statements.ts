import { requestBookings, requestBookingVoid, uploadStatement } from '../../api/bankingApi';
import {
  MAX_ASSIGNMENTS_PER_REQUEST,
  type LineAssignment,
  type OpenLine,
  type StatementResult,
} from '../../domain/banking/statements';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import type { BankingSession } from './directDebits';

/** The server books the certain matches at once, and keeps nothing of the other lines. */
export async function importStatement(
  { api, sync }: BankingSession,
  content: ArrayBuffer,
): Promise<StatementResult> {
  await sync.syncRecords();
  const result = await uploadStatement(api, content);
  await sync.syncRecords();
  return result;
}

export async function bookLines(
  { api, sync }: BankingSession,
  assignments: LineAssignment[],
): Promise<void> {
  for (const chunk of splitIntoChunks(assignments, MAX_ASSIGNMENTS_PER_REQUEST)) {
    await requestBookings(api, chunk);
  }
  await sync.syncRecords();
}

export async function undoBooking(
  { api, sync }: BankingSession,
  bookingId: string,
): Promise<OpenLine> {
  try {
    return await requestBookingVoid(api, bookingId);
  } finally {
    // Another device may have undone it first.
    await sync.syncRecords();
  }
}

export function acceptProposal({ line, occurrence, invoices }: OpenLine): LineAssignment {
  return { line, occurrence, invoiceIds: invoices.map(({ id }) => id) };
}
