import { v5 as createNameBasedUuid } from 'uuid';
import type { FactValue, ReportFacts } from '../entities/document';
import type { EntityRecord } from '../entities/registry';

type Version = EntityRecord<'document'>;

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
export function findSuccessor(
  version: Version,
  documents: readonly Version[],
): Version | undefined {
  return documents.find(
    ({ id, replacesDocumentId, duplicateOfId }) =>
      id === version.duplicateOfId || (replacesDocumentId === version.id && !duplicateOfId),
  );
}

/** The newest of a report's `versions` that has no successor. */
export function findLatestVersion(versions: readonly Version[]): Version | undefined {
  return versions
    .filter((version) => !findSuccessor(version, versions))
    .sort((first, second) => getCreatedAt(first).localeCompare(getCreatedAt(second)))
    .at(-1);
}

export function getCreatedAt({ createdAt, updatedAt }: Version): string {
  return createdAt ?? updatedAt;
}

/** `version` and those that followed it, oldest first. */
export function listLaterVersions(version: Version, documents: readonly Version[]): Version[] {
  return followLinks(version, (item) => findSuccessor(item, documents));
}

/** `version` and those that it replaces, newest first. */
export function listEarlierVersions(version: Version, documents: readonly Version[]): Version[] {
  return followLinks(version, (item) => documents.find(({ id }) => id === item.replacesDocumentId));
}

/** Stops at a cycle, which only a faulty client can write. */
function followLinks(first: Version, findNext: (item: Version) => Version | undefined): Version[] {
  const itemsById = new Map<string, Version>();
  let item: Version | undefined = first;
  while (item && !itemsById.has(item.id)) {
    itemsById.set(item.id, item);
    item = findNext(item);
  }
  return [...itemsById.values()];
}
