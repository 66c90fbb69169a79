import type { ListSummary } from '../../../src/domain/import/importProtocol';
import type { ReadOptions } from '../list/readCustomerList';

export interface ListRequest {
  bytes: Uint8Array;
  options: ReadOptions;
}

/** Each property is JSON text, because cloning all of them at once would block the main thread. */
export interface ListReply {
  summary: ListSummary;
  serializedProperties: string[];
}
