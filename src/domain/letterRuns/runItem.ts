import type { DocumentReference } from '../entities/email';

export const LETTER_RUN_KINDS = ['invoices', 'reminders'] as const;
export type LetterRunKind = (typeof LETTER_RUN_KINDS)[number];

/**
 * An item moves from `pending` to `issued`, and then to `mailed` or `toPrint`. It is `printed` once
 * it has been in a print job, and `skipped` if it could not be issued or is no longer to be sent.
 */
export type RunItemState = 'pending' | 'issued' | 'mailed' | 'toPrint' | 'printed' | 'skipped';

/** One letter of a billing or reminder run. It stays on the device that makes the run. */
export interface RunItemRow {
  kind: LetterRunKind;
  position: number;
  state: RunItemState;
  propertyId: string;
  emailId: string | null;
  /** Why the item was skipped. */
  errorCode: string | null;
  documentsJson: string;
  /** What to issue. Null once the item is no longer pending. */
  requestJson: string | null;
}

export interface RunItem extends RunItemRow {
  /** The letter, followed by its enclosures. */
  documents: DocumentReference[];
}
