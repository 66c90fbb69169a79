import { sql } from 'kysely';
import { groupItems } from '../../domain/collections/groupItems';
import type { DecreeRecords } from '../../domain/decrees/decreedWork';
import type { Decree } from '../../domain/decrees/decreeHistory';
import {
  listPeriodSets,
  proposeDecree,
  type DecreeDraft,
  type DecreeHouse,
} from '../../domain/decrees/proposeDecree';
import type { AnnualPeriod } from '../../domain/decrees/recurrence';
import type { EntityRecord } from '../../domain/entities/registry';
import { hasVoid } from '../../domain/entities/voids';
import type { Database } from '../schema';
import { loadAddressBook } from './contacts';
import { sortInstallations } from './propertyFile';
import { getRecord, listPropertyRecords } from './records';
import { matchStreet } from './streets';
import { listWorkEntries } from './workEntries';

type Property = EntityRecord<'property'>;

/** What `proposeDecree` reads. */
export interface DecreeProposalRecords extends DecreeHouse {
  installations: EntityRecord<'installation'>[];
  streetPeriods: AnnualPeriod[][];
}

export interface ListedProof extends EntityRecord<'outsideProof'> {
  tasks: string[];
  isVoided: boolean;
}

/** With the voids and the voided ones. */
export function listDecrees(db: Database, propertyId: string): Promise<Decree[]> {
  return listPropertyRecords(db, 'decree', propertyId);
}

/** What `listDecreedWork` reads. */
export async function loadDecreeRecords(db: Database, propertyId: string): Promise<DecreeRecords> {
  const [decrees, installations, entries] = await Promise.all([
    listDecrees(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
    listWorkEntries(db, propertyId),
  ]);
  return { decrees, installations, entries };
}

/** The next decree of a house, or of its flat `unitId`. Without a fireplace it has no rows. */
export async function loadDecreeProposal(
  db: Database,
  propertyId: string,
  unitId: string | null,
  today: string,
): Promise<DecreeDraft> {
  const house = await loadDecreeProposalRecords(db, propertyId);
  return proposeDecree(house, unitId, house.streetPeriods, today);
}

export async function loadDecreeProposalRecords(
  db: Database,
  propertyId: string,
): Promise<DecreeProposalRecords> {
  const [property, { contacts, units }, installations, decrees] = await Promise.all([
    getRecord(db, 'property', propertyId),
    loadAddressBook(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
    listDecrees(db, propertyId),
  ]);
  return {
    property,
    contacts,
    units,
    decrees,
    installations: sortInstallations(installations, units),
    streetPeriods: await listStreetPeriods(db, property),
  };
}

/** The periods of each row of the current decrees of the street's other houses. */
async function listStreetPeriods(
  db: Database,
  { id, sortKey }: Property,
): Promise<AnnualPeriod[][]> {
  const key = sortKey.slice(0, sortKey.lastIndexOf('\t') + 1);
  const neighbourIds = db
    .selectFrom('property')
    .select('property.id')
    .where(matchStreet({ key }))
    .where('property.id', '!=', id);
  const decrees = await db
    .selectFrom('decree')
    .selectAll()
    .where('propertyId', 'in', neighbourIds)
    .execute();
  return [...groupItems(decrees, ({ propertyId }) => propertyId).values()].flatMap(listPeriodSets);
}

/** A property's Formblätter without the voids, the latest work first. */
export async function listOutsideProofs(db: Database, propertyId: string): Promise<ListedProof[]> {
  const [proofs, entries] = await Promise.all([
    listPropertyRecords(db, 'outsideProof', propertyId),
    listPropertyRecords(db, 'workEntry', propertyId),
  ]);
  const tasksByEntryId = new Map(entries.map(({ id, task }) => [id, task]));
  return proofs
    .filter(({ voidsId }) => voidsId === null)
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
    .map((proof) => ({
      ...proof,
      tasks: [...new Set(proof.workEntryIds.flatMap((id) => tasksByEntryId.get(id) ?? []))],
      isVoided: hasVoid(proofs, proof.id),
    }));
}

/** The other firms that work in the district, those with the most houses first. */
export async function listOutsideFirms(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('property')
    .select('outsideFirm')
    .where('outsideFirm', 'is not', null)
    .groupBy('outsideFirm')
    .orderBy(sql`count(*)`, 'desc')
    .execute();
  return rows.flatMap(({ outsideFirm }) => outsideFirm ?? []);
}
