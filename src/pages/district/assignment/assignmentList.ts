import type { TransferScope } from '../../../domain/district/transfer';

export interface AssignmentRow {
  key: string;
  label: string;
  /** A function, because only the rows on the screen need their text. */
  getDetail(): string;
}

/** One view of the assignment screen. Its selection outlasts a change of the search text. */
export interface AssignmentList {
  /** Undefined while loading. */
  rows: AssignmentRow[] | undefined;
  selectedKeys: string[];
  selectedPropertyCount: number;
  scope: TransferScope;
  setSelectedKeys(keys: string[]): void;
  loadMore(): void;
}
