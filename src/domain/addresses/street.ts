export interface Street {
  /** The prefix that the `sortKey` of its properties share, however each spells the name. */
  key: string;
  name: string;
  city: string;
}
