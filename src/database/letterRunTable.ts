export type LetterRunKind = 'invoices' | 'reminders';

/**
 * An item moves from `pending` to `skipped` or `issued`, and from `issued` to `mailed` or
 * `toPrint`. It is `printed` once it has been in a print job.
 */
export type RunItemState = 'pending' | 'skipped' | 'issued' | 'mailed' | 'toPrint' | 'printed';

/** One letter of a billing or reminder run. It stays on the device that makes the run. */
export interface RunItemRow {
  kind: LetterRunKind;
  position: number;
  state: RunItemState;
  /** What to issue. Null once the item is no longer pending. */
  requestJson: string | null;
  propertyId: string;
  /** The letter and its enclosures, as a list of `DocumentReference`. */
  documentsJson: string;
  emailId: string | null;
}
