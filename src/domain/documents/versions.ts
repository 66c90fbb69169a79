import { v5 as createNameBasedUuid } from 'uuid';
import type { FactValue, ReportFacts } from '../entities/document';
import type { EntityRecord } from '../entities/registry';

type Version = Pick<EntityRecord<'document'>, 'id' | 'replacesDocumentId' | 'duplicateOfId'>;

export type VersionState = 'current' | 'outdated' | 'replaced';

/** One short fact for any number of rows, whatever their order. */
export function digestRows(rows: readonly (readonly (FactValue | undefined)[])[]): string {
  const lines = rows.map((row) => JSON.stringify(row)).sort();
  return createNameBasedUuid(lines.join('\n'), createNameBasedUuid.URL);
}

/** A fact that only one side names is ignored, so a release can add facts or rename them. */
export function haveFactsChanged(shown: ReportFacts, current: ReportFacts): boolean {
  return Object.entries(shown).some(([name, value]) => name in current && current[name] !== value);
}

/** The version that has taken the place of `version`, among its property's `documents`. */
export function findSuccessor<Item extends Version>(
  version: Version,
  documents: readonly Item[],
): Item | undefined {
  return documents.find(
    ({ id, replacesDocumentId, duplicateOfId }) =>
      id === version.duplicateOfId || (replacesDocumentId === version.id && !duplicateOfId),
  );
}

/** `version` and those that followed it, oldest first. */
export function listLaterVersions<Item extends Version>(
  version: Item,
  documents: readonly Item[],
): Item[] {
  return followLinks(version, (item) => findSuccessor(item, documents));
}

/** `version` and those that it replaces, newest first. */
export function listEarlierVersions<Item extends Version>(
  version: Item,
  documents: readonly Item[],
): Item[] {
  return followLinks(version, (item) => documents.find(({ id }) => id === item.replacesDocumentId));
}

/** Stops at a cycle, which only a faulty client can write. */
function followLinks<Item extends Version>(
  first: Item,
  findNext: (item: Item) => Item | undefined,
): Item[] {
  const itemsById = new Map<string, Item>();
  let item: Item | undefined = first;
  while (item && !itemsById.has(item.id)) {
    itemsById.set(item.id, item);
    item = findNext(item);
  }
  return [...itemsById.values()];
}
