import { sql } from 'kysely';
import type { TimeSpan } from '../../../src/domain/calendar/timeSpan';
import { ATTACHABLE_ENTITIES } from '../../../src/domain/entities/email';
import { ENTITY_NAMES, getEntity, type EntityName } from '../../../src/domain/entities/registry';
import { buildSeriesPrefix } from '../../../src/domain/invoices/invoiceNumber';
import { LIMITS } from '../../../src/domain/limits';
import type { DayResponse } from '../../../src/domain/sync/protocol';
import { PROPERTY_CHILD_ENTITIES } from '../../../src/domain/sync/references';
import type { Principal } from '../../auth/principal';
import type { ServerDatabase } from '../../database/database';
import type { BodyEncoder, EncodedBody } from '../../http/encodeBody';
import { readPullSnapshot } from './pullSnapshot';
import { buildColumnsSql, IS_READABLE } from './pullSql';

const DOCUMENT_IDS_SQL = ATTACHABLE_ENTITIES.map(
  (entity) => `select id::text from "${entity}" where "propertyId" = any($3)`,
).join(' union all ');

// A collective e-mail belongs to no property, but says that its documents were sent.
const IS_COLLECTIVE_EMAIL_OF_STOP = `"propertyId" is null and exists (
  select from json_array_elements(attachments) as attachment
  where attachment ->> 'recordId' in (${DOCUMENT_IDS_SQL}))`;

/** $3 lists the properties and $4 the day's appointments. Null for an entity that can wait. */
function buildDayCondition(entity: EntityName): string | null {
  if (entity === 'property') return 'id = any($3)';
  if (entity === 'appointment') return '("propertyId" = any($3) or id = any($4))';
  if (entity === 'email') return `("propertyId" = any($3) or ${IS_COLLECTIVE_EMAIL_OF_STOP})`;
  if (PROPERTY_CHILD_ENTITIES.includes(entity)) return '"propertyId" = any($3)';
  return getEntity(entity).scope === 'district' ? 'true' : null;
}

const DAY_SQL = ENTITY_NAMES.flatMap((entity) => {
  const condition = buildDayCondition(entity);
  return condition ? buildColumnsSql(entity, `${IS_READABLE} and ${condition}`) : [];
}).join(' union all ');

/** Returns the JSON of a `DayResponse`: the firm's records, and all of the user's stops on `day`. */
export function pullDay(
  db: ServerDatabase,
  principal: Principal,
  day: TimeSpan,
  encodeText: BodyEncoder,
): Promise<EncodedBody> {
  return readPullSnapshot(db, principal, async (snapshot) => {
    const stops = await listStops(snapshot.db, principal, day);
    const allPropertyIds = [...new Set(stops.map(({ propertyId }) => propertyId))];
    const propertyIds = allPropertyIds.slice(0, LIMITS.propertiesPerDayPull);
    const invoiceSeries = await readInvoiceSeries(snapshot.db, principal);
    const summary = { ...snapshot.endPosition, propertyIds, invoiceSeries };
    const parameters = [propertyIds, stops.map(({ id }) => id)];
    return encodeText(snapshot.streamPage({ text: DAY_SQL, parameters }, 'columns', summary));
  });
}

function listStops(
  db: ServerDatabase,
  { districtId, userId }: Principal,
  { start, end }: TimeSpan,
): Promise<{ id: string; propertyId: string }[]> {
  return db
    .selectFrom('appointment')
    .select(['id', 'propertyId'])
    .where('districtId', '=', districtId)
    .where('userId', '=', userId)
    .where('start', '>=', start)
    .where('start', '<', end)
    .orderBy('start')
    .execute();
}

async function readInvoiceSeries(
  db: ServerDatabase,
  { districtId, userId, deviceId }: Principal,
): Promise<DayResponse['invoiceSeries']> {
  const device = await db
    .selectFrom('device')
    .select('number')
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  const prefix = buildSeriesPrefix(userId, device.number);
  const sequencePattern = `^${prefix}(\\d{1,9})$`;
  const { sequence } = await db
    .selectFrom('invoice')
    .select(sql<number | null>`max(substring(number from ${sequencePattern})::int)`.as('sequence'))
    .where('districtId', '=', districtId)
    .where('number', 'like', `${prefix}%`)
    .executeTakeFirstOrThrow();
  return { prefix, sequence: sequence ?? 0 };
}
