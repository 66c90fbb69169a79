export interface Street {
  /** The prefix that the `sortKey` of its properties share, however each spells the name. */
  key: string;
  name: string;
  city: string;
}

/** Drops whatever else is known about the street. */
export function pickStreet({ key, name, city }: Street): Street {
  return { key, name, city };
}
