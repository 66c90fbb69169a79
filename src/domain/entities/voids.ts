import { deriveRecordId } from './recordId';

/** A record of an append-only entity. If it has a `voidsId`, it takes that record back. */
interface VoidableRecord {
  id: string;
  voidsId: string | null;
}

/** Derives from the target, so that two devices void it once. */
export function deriveVoidId(targetId: string): string {
  return deriveRecordId(targetId, 'void');
}

export function hasVoid(
  records: readonly Pick<VoidableRecord, 'voidsId'>[],
  targetId: string,
): boolean {
  return records.some(({ voidsId }) => voidsId === targetId);
}

/** The records that count: neither voids nor voided. */
export function listEffectiveRecords<Item extends VoidableRecord>(
  records: readonly Item[],
): Item[] {
  const voidedIds = new Set(records.map(({ voidsId }) => voidsId));
  return records.filter(({ id, voidsId }) => voidsId === null && !voidedIds.has(id));
}
