import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { MAILS_PER_DISTRICT_AND_HOUR } from '../../domain/mail/mailLimits';
import type { Database, DeviceSchema } from '../schema';
import { buildValueList } from '../sync/recordRows';

/** The e-mails that the user gave to the server to send, newest first. */
export function listServerEmails(
  db: Database,
  userId: string,
  status: EntityValues<'email'>['status'],
): Promise<EntityRecord<'email'>[]> {
  return db
    .selectFrom('email')
    .selectAll()
    .where('userId', '=', userId)
    .where('channel', '=', 'server')
    .where('status', '=', status)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** The queued e-mails of the properties that have an operation above `sequence` in the queue. */
export function listQueuedEmailsOfEditedProperties(
  db: Database,
  sequence: number,
): Promise<(EntityRecord<'email'> & { lastSequence: number })[]> {
  // The cross join makes SQLite start at the index `email_status`.
  return db
    .selectFrom('email')
    .crossJoin('syncOp')
    .selectAll('email')
    .select(({ fn }) => fn.max('syncOp.sequence').as('lastSequence'))
    .where('email.status', '=', 'queued')
    .where('email.channel', '=', 'server')
    .where('email.withdrawalReason', 'is', null)
    .where('syncOp.sequence', '>', sequence)
    .whereRef('syncOp.propertyId', '=', 'email.propertyId')
    .groupBy('email.id')
    .execute();
}

/** The e-mails of `propertyIds`, and the collective ones that carry any of `recordIds`. Oldest first. */
export function listDocumentEmails(
  db: Database,
  propertyIds: string[],
  recordIds: string[],
): Promise<EntityRecord<'email'>[]> {
  return selectEmails(db, propertyIds)
    .where((email) => email('propertyId', 'is not', null).or(matchAttachments(recordIds)))
    .execute();
}

/** Like `listDocumentEmails`, but only those that carry one of `recordIds`. */
export function listEmailsWithAttachments(
  db: Database,
  propertyIds: string[],
  recordIds: string[],
): Promise<EntityRecord<'email'>[]> {
  return selectEmails(db, propertyIds).where(matchAttachments(recordIds)).execute();
}

/** Those of the properties and the collective ones, oldest first. */
function selectEmails(
  db: Database,
  propertyIds: string[],
): SelectQueryBuilder<DeviceSchema, 'email', EntityRecord<'email'>> {
  return db
    .selectFrom('email')
    .selectAll()
    .where((email) =>
      email('propertyId', 'in', buildValueList(propertyIds)).or('propertyId', 'is', null),
    )
    .orderBy('createdAt');
}

function matchAttachments(recordIds: string[]): RawBuilder<SqlBool> {
  return sql`exists (
    select 1 from json_each("attachments") as "attachment"
    where "attachment"."value" ->> 'recordId' in ${buildValueList(recordIds)})`;
}

/** What `estimateLastSending` needs. Only a master's device has all of the district's e-mails. */
export async function summarizeMailQueue(
  db: Database,
): Promise<{ sentTimes: string[]; queuedCount: number }> {
  const { queuedCount } = await db
    .selectFrom('email')
    .select(({ fn }) => fn.countAll<number>().as('queuedCount'))
    .where('status', '=', 'queued')
    .where('channel', '=', 'server')
    .executeTakeFirstOrThrow();
  const sentEmails = await db
    .selectFrom('email')
    .select('sentAt')
    .where('status', '=', 'sent')
    .orderBy('sentAt', 'desc')
    .limit(MAILS_PER_DISTRICT_AND_HOUR)
    .execute();
  return { queuedCount, sentTimes: sentEmails.flatMap(({ sentAt }) => sentAt ?? []) };
}
