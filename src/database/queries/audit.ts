import { sql, type RawBuilder } from 'kysely';
import { isCheckExpired, type Analyzer } from '../../domain/analyzer/analyzerRegister';
import { HOUSE_CHECKS, type FindingCount, type HouseCheck } from '../../domain/audit/audit';
import { findOwnedUnitId } from '../../domain/documents/addressee';
import type { Matter } from '../../domain/enforcement/matter';
import { formatMatterKey } from '../../domain/enforcement/steps';
import type { MatterType } from '../../domain/entities/enforcementStep';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listAnalyzers } from './analyzers';
import { AUDIT_SOURCES, matchUndecreedFireplaces } from './auditSources';
import { loadAddressBook } from './contacts';
import { listMatters } from './matters';

interface FindingRow {
  propertyId: string;
  street: string;
  houseNo: string;
  sourceId: string | null;
  matterType: MatterType | null;
  periodEnd: string | null;
  date: string | null;
}

export interface AuditFinding extends FindingRow {
  /** Undefined for a finding that is mended in the records, without a letter. */
  matter: Matter | undefined;
}

const LISTED_QUARTERLY_CHECK_COUNT = 4;

/** Defines `findings`. In another master's district only a danger is the sweep's to report. */
async function defineFindings(
  db: Database,
  check: HouseCheck,
  today: string,
): Promise<RawBuilder<unknown>> {
  const source = await AUDIT_SOURCES[check](today, db);
  const isInDistrict = sql`propertyId not in (
    select id from ${sql.table('property')} where foreignDecree is not null)`;
  return sql`with
    allFindings (propertyId, sourceId, matterType, periodEnd, date) as (${source}),
    findings as (select * from allFindings where ${check === 'unreportedDanger' ? sql`true` : isInDistrict})`;
}

/** One statement for each check, so that none keeps a tap's query waiting for long. */
export async function countFindings(db: Database, today: string): Promise<FindingCount[]> {
  const counts: FindingCount[] = [];
  for (const check of HOUSE_CHECKS)
    counts.push({ check, count: await countCheckFindings(db, check, today) });
  const expiredAnalyzers = await listExpiredAnalyzers(db, today);
  return [...counts, { check: 'expiredAnalyzer', count: expiredAnalyzers.length }];
}

export async function countCheckFindings(
  db: Database,
  check: HouseCheck,
  today: string,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    ${await defineFindings(db, check, today)} select count(*) as count from findings`.execute(db);
  return rows[0]?.count ?? 0;
}

/** The first `limit` findings of `check`: the oldest first, then by address. */
export async function listFindings(
  db: Database,
  check: HouseCheck,
  today: string,
  limit: number,
): Promise<AuditFinding[]> {
  const { rows } = await sql<FindingRow>`
    ${await defineFindings(db, check, today)}
    select findings.*, street, houseNo
    from findings cross join ${sql.table('property')} on property.id = findings.propertyId
    order by date nulls last, sortKey, sourceId limit ${limit}`.execute(db);
  const propertyIds = rows
    .filter(({ matterType }) => matterType)
    .map(({ propertyId }) => propertyId);
  const matters =
    propertyIds.length > 0 ? await listMatters(db, today, ...new Set(propertyIds)) : [];
  const mattersByKey = new Map(matters.map((matter) => [formatMatterKey(matter), matter]));
  return rows.flatMap((row): AuditFinding[] => {
    const { matterType, sourceId, periodEnd } = row;
    if (!matterType || !sourceId) return [{ ...row, matter: undefined }];
    const matter = mattersByKey.get(formatMatterKey({ matterType, sourceId, periodEnd }));
    // A sync may have settled the matter since `rows` were read.
    return matter ? [{ ...row, matter }] : [];
  });
}

/** The flat whose own owner lacks a decree for a fireplace; null if the house's owner does. */
export async function findUndecreedUnitId(
  db: Database,
  propertyId: string,
  today: string,
): Promise<string | null> {
  const { rows } = await sql<{ unitId: string | null }>`
    select unitId from ${sql.table('installation')}
    where propertyId = ${propertyId} and ${matchUndecreedFireplaces(today)}
    order by unitId limit 1`.execute(db);
  return findOwnedUnitId(await loadAddressBook(db, propertyId), rows[0]?.unitId ?? null);
}

export async function listExpiredAnalyzers(db: Database, today: string): Promise<Analyzer[]> {
  return (await listAnalyzers(db)).filter((analyzer) => isCheckExpired(analyzer, today));
}

/** Newest first. */
export function listRecentQuarterlyChecks(db: Database): Promise<EntityRecord<'quarterlyCheck'>[]> {
  return db
    .selectFrom('quarterlyCheck')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .limit(LISTED_QUARTERLY_CHECK_COUNT)
    .execute();
}
