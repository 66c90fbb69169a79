import { sql } from 'kysely';
import { HOUR_MS } from '../../src/domain/dates/durations';
import type { EmailFailureReason } from '../../src/domain/entities/email';
import { MAILS_PER_DISTRICT_AND_HOUR } from '../../src/domain/mail/mailLimits';
import type { ServerDatabase } from '../database/database';
import type { MailContext } from './mailContext';
import type { MailMessage } from './mailer';
import { findPermanentFailure } from './permanentFailure';

const NEAR_LIMIT_MAIL_COUNT = 180;

export type SendResult =
  | { outcome: 'sent'; acceptedAt: Date }
  | { outcome: 'rateLimited'; delaySeconds: number }
  | { outcome: 'failed'; reason: EmailFailureReason };

/** Sends `message` unless it was sent before. Throws if the failure may be temporary. */
export function sendOnce(
  context: MailContext,
  { id: emailId, districtId }: { id: string; districtId: string },
  message: MailMessage,
): Promise<SendResult> {
  return context.mailDb.transaction().execute(async (db): Promise<SendResult> => {
    const acceptedAt = await lockAndFindAcceptance(db, emailId);
    if (acceptedAt) return { outcome: 'sent', acceptedAt };

    const now = context.getNow();
    // Concurrent sendings cannot count each other, so near the limit they run one at a time.
    const isNearLimit = (await getRateLimitDelay(db, districtId, now, NEAR_LIMIT_MAIL_COUNT)) > 0;
    if (isNearLimit) await acquireLock(db, `mailRate:${districtId}`);
    const delaySeconds = await getRateLimitDelay(db, districtId, now, MAILS_PER_DISTRICT_AND_HOUR);
    if (delaySeconds > 0) return { outcome: 'rateLimited', delaySeconds };

    try {
      await context.mailer.sendMail(message);
    } catch (error) {
      const reason = findPermanentFailure(error);
      if (reason) return { outcome: 'failed', reason };
      throw error;
    }
    await db.insertInto('acceptedMail').values({ emailId, districtId, acceptedAt: now }).execute();
    return { outcome: 'sent', acceptedAt: now };
  });
}

/** When the SMTP server accepted the e-mail, if it has. It waits for a sending that is running. */
export async function lockAndFindAcceptance(
  db: ServerDatabase,
  emailId: string,
): Promise<Date | undefined> {
  await acquireLock(db, `mail:${emailId}`);
  const query = db.selectFrom('acceptedMail').select('acceptedAt').where('emailId', '=', emailId);
  return (await query.executeTakeFirst())?.acceptedAt;
}

/** Excludes other server processes until the transaction ends. */
async function acquireLock(db: ServerDatabase, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}

/** The seconds until the district is below `mailsPerHour`; 0 or less if it is now. */
async function getRateLimitDelay(
  db: ServerDatabase,
  districtId: string,
  now: Date,
  mailsPerHour: number,
): Promise<number> {
  const oldestCounted = await db
    .selectFrom('acceptedMail')
    .select('acceptedAt')
    .where('districtId', '=', districtId)
    .orderBy('acceptedAt', 'desc')
    .offset(mailsPerHour - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCounted) return 0;
  return Math.ceil((oldestCounted.acceptedAt.getTime() + HOUR_MS - now.getTime()) / 1000);
}
