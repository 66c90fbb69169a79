import { indexByProperty } from '../../domain/collections/indexByProperty';
import type { EntityRecord } from '../../domain/entities/registry';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { lacksDecree } from '../../domain/statutoryChecks/checkDecrees';
import type { CheckedHouse } from '../../domain/statutoryChecks/checkFindings';
import {
  listCheckParts,
  type StatutoryCheck,
  type SurveyHistory,
} from '../../domain/statutoryChecks/surveyHistory';
import type { Database } from '../schema';
import { listContacts } from './contacts';
import { sortInstallations } from './propertyFile';
import { listPropertyRecords } from './records';
import { listUnits } from './units';
import { listWorkEntries } from './workEntries';

/** The properties' checks that are neither voids nor voided, oldest first. */
export async function listStatutoryChecks(
  db: Database,
  ...propertyIds: string[]
): Promise<StatutoryCheck[]> {
  const checks = await db
    .selectFrom('statutoryCheck')
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  return listEffectiveRecords(checks);
}

/** The last record of each survey or acceptance after which an owner has got no decree. */
export async function listChecksLackingDecree(
  db: Database,
  today: string,
  ...propertyIds: string[]
): Promise<StatutoryCheck[]> {
  const checks = await listStatutoryChecks(db, ...propertyIds);
  const getContacts = indexByProperty(await listContacts(db, ...propertyIds));
  const getUnits = indexByProperty(await listUnits(db, ...propertyIds));
  const getInstallations = indexByProperty(
    await listPropertyRecords(db, 'installation', ...propertyIds),
  );
  const getDecrees = indexByProperty(await listPropertyRecords(db, 'decree', ...propertyIds));
  return checks.filter((check) => {
    const { propertyId } = check;
    const house = {
      contacts: getContacts(propertyId),
      units: getUnits(propertyId),
      installations: getInstallations(propertyId),
      decrees: getDecrees(propertyId),
    };
    const parts = listCheckParts(check, checks);
    return check === parts.at(-1) && lacksDecree(parts, house, today);
  });
}

export async function loadSurveyHistory(db: Database, propertyId: string): Promise<SurveyHistory> {
  const [checks, entries, installations] = await Promise.all([
    listStatutoryChecks(db, propertyId),
    listWorkEntries(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
  ]);
  return { checks, entries, installations };
}

export async function loadCheckedHouse(db: Database, propertyId: string): Promise<CheckedHouse> {
  const [history, units, defects, energyLawChecks] = await Promise.all([
    loadSurveyHistory(db, propertyId),
    listUnits(db, propertyId),
    listPropertyRecords(db, 'defect', propertyId),
    listPropertyRecords(db, 'energyLawCheck', propertyId),
  ]);
  const installations = sortInstallations(history.installations, units);
  return { ...history, installations, units, defects, energyLawChecks };
}

export function listAcceptanceForms(db: Database): Promise<EntityRecord<'acceptanceForm'>[]> {
  return db
    .selectFrom('acceptanceForm')
    .selectAll()
    .orderBy('title', (order) => order.collate('nocase'))
    .execute();
}
