import type { EntityRecord } from '../../domain/entities/registry';
import type { CheckedHouse } from '../../domain/statutoryChecks/checkFindings';
import type { StatutoryCheck, SurveyHistory } from '../../domain/statutoryChecks/surveyHistory';
import { listEffectiveEntries } from '../../domain/work/workEntries';
import type { Database } from '../schema';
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
  return listEffectiveEntries(checks);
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
