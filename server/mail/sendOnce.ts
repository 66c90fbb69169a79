import { sql } from 'kysely';
import { HOUR_MS } from '../../src/domain/dates/durations';
import type { EmailFailureReason } from '../../src/domain/entities/email';
import type { ServerDatabase } from '../database/database';
import type { MailContext } from './mailContext';
import type { MailMessage } from './mailer';

export const MAILS_PER_DISTRICT_AND_HOUR = 200;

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
  return context.db.transaction().execute(async (db): Promise<SendResult> => {
    // Serialises a district's mail across server processes, without blocking its writes.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`mail:${districtId}`}, 0))`.execute(
      db,
    );
    const earlier = await db
      .selectFrom('acceptedMail')
      .select('acceptedAt')
      .where('emailId', '=', emailId)
      .executeTakeFirst();
    if (earlier) return { outcome: 'sent', acceptedAt: earlier.acceptedAt };

    const now = context.getNow();
    const delaySeconds = await getRateLimitDelay(db, districtId, now);
    if (delaySeconds > 0) return { outcome: 'rateLimited', delaySeconds };

    try {
      await context.mailer.sendMail(message);
    } catch (error) {
      const reason = getPermanentFailure(error);
      if (reason) return { outcome: 'failed', reason };
      throw error;
    }
    await db.insertInto('acceptedMail').values({ emailId, districtId, acceptedAt: now }).execute();
    return { outcome: 'sent', acceptedAt: now };
  });
}

/** The seconds until the district may send again; 0 or less if it may now. */
async function getRateLimitDelay(
  db: ServerDatabase,
  districtId: string,
  now: Date,
): Promise<number> {
  const oldestCounted = await db
    .selectFrom('acceptedMail')
    .select('acceptedAt')
    .where('districtId', '=', districtId)
    .orderBy('acceptedAt', 'desc')
    .offset(MAILS_PER_DISTRICT_AND_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCounted) return 0;
  return Math.ceil((oldestCounted.acceptedAt.getTime() + HOUR_MS - now.getTime()) / 1000);
}

/** A refused login or sender is the operator's to fix, so it counts as temporary. */
function getPermanentFailure(error: unknown): EmailFailureReason | null {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  if (responseCode < 500) return null;
  if (command === 'RCPT TO') return 'recipientRejected';
  return command === 'DATA' ? 'messageRejected' : null;
}
