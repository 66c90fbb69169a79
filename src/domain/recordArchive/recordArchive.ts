import type { EntityName, EntityValues } from '../entities/registry';

/** Deleting a record of the register moves it to the archive, with all that its deletion takes. */
export const ARCHIVED_ENTITIES = [
  'property',
  'installation',
  'measurement',
  'defect',
  'detector',
  'visit',
  'document',
] as const satisfies EntityName[];
export type ArchivedEntity = (typeof ARCHIVED_ENTITIES)[number];

export const MAX_ARCHIVE_ENTRIES = 50;

export type RecordCounts = Partial<Record<EntityName, number>>;

export type ArchivedRecord = {
  [Entity in ArchivedEntity]: { entity: Entity; recordId: string; values: EntityValues<Entity> };
}[ArchivedEntity];

export type ArchiveEntry = ArchivedRecord & {
  street: string;
  houseNo: string;
  archivedAt: string;
  userName: string | null;
  /** What was archived along with it. */
  dependentCounts: RecordCounts;
};

/** The response of `GET /record-archive`, newest first. */
export interface ArchivePage {
  entries: ArchiveEntry[];
  hasMoreEntries: boolean;
}

export function isArchivedEntity(entity: EntityName): entity is ArchivedEntity {
  return (ARCHIVED_ENTITIES as EntityName[]).includes(entity);
}
