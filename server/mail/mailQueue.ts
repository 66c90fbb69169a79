import { CompiledQuery, sql } from 'kysely';
import type PgBoss from 'pg-boss';
import type { FileReference } from '../../src/domain/sync/protocol';
import { startJobWorker } from '../scheduling/jobWorker';
import type { RecordChange, WriteEvent, WriteListener } from '../sync/listeners';
import { deliverEmail, saveFailure } from './deliverEmail';
import { MAIL_CONCURRENCY, type MailContext } from './mailContext';
import type { SmtpError } from './permanentFailure';

interface MailJob {
  emailId: string;
  /** Set on the job that ends the wait for the PDFs. */
  isDeadline?: boolean;
}

const QUEUE_NAME = 'send-email';
const ATTACHMENT_TIMEOUT_SECONDS = 14 * 24 * 60 * 60;
// The delay doubles with each retry, so the last one runs after about a day.
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 1, retryBackoff: true };

export async function startMailWorker(context: MailContext): Promise<void> {
  await context.jobs.createQueue(QUEUE_NAME, { name: QUEUE_NAME, ...RETRY_OPTIONS });
  startJobWorker<MailJob>(context, {
    queueName: QUEUE_NAME,
    limits: MAIL_CONCURRENCY,
    getKey: async ({ emailId }) => (await findDistrictId(context, emailId)) ?? emailId,
    runJob: (job) => runMailJob(context, job),
  });
}

async function findDistrictId({ db }: MailContext, emailId: string): Promise<string | undefined> {
  const query = db.selectFrom('email').select('districtId').where('id', '=', emailId);
  return (await query.executeTakeFirst())?.districtId;
}

export function createMailListener(jobs: PgBoss): WriteListener {
  return {
    onRecordsWritten: { email: (event, changes) => queueChangedEmails(jobs, event, changes) },
    onFilesStored: (event, files) => queueWaitingEmails(jobs, event, files),
  };
}

/** A new e-mail, and one that a device has withdrawn. */
function queueChangedEmails(
  jobs: PgBoss,
  event: WriteEvent,
  changes: RecordChange<'email'>[],
): Promise<void> {
  const emailIds = changes.flatMap(({ after }) =>
    after?.channel === 'server' && after.status === 'queued' ? after.id : [],
  );
  return insertJobs(jobs, event, emailIds);
}

/** Queues the e-mails that were waiting for one of `files`. */
async function queueWaitingEmails(
  jobs: PgBoss,
  event: WriteEvent,
  files: FileReference[],
): Promise<void> {
  // A billing run queues thousands, so PostgreSQL searches them.
  const patterns = files.map(({ recordId }) => `%"${recordId}"%`);
  const waitingEmails = await event.db
    .selectFrom('email')
    .select('id')
    .where('districtId', '=', event.districtId)
    .where('status', '=', 'queued')
    .where('channel', '=', 'server')
    .where(sql<boolean>`attachments::text like any(${patterns})`)
    .execute();
  await insertJobs(
    jobs,
    event,
    waitingEmails.map(({ id }) => id),
  );
}

/** The jobs commit or roll back with the write that caused them. */
async function insertJobs(jobs: PgBoss, { db }: WriteEvent, emailIds: string[]): Promise<void> {
  if (emailIds.length === 0) return;
  await jobs.insert(
    emailIds.map((emailId) => ({ name: QUEUE_NAME, data: { emailId } satisfies MailJob })),
    { db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) } },
  );
}

async function runMailJob(
  context: MailContext,
  job: PgBoss.JobWithMetadata<MailJob>,
): Promise<void> {
  const { emailId, isDeadline } = job.data;
  try {
    const result = await deliverEmail(context, emailId);
    if (result.outcome === 'rateLimited') {
      await context.jobs.send(QUEUE_NAME, { emailId }, { startAfter: result.delaySeconds });
    } else if (result.outcome === 'waiting' && isDeadline) {
      await saveFailure(context, emailId, 'attachmentMissing');
    } else if (result.outcome === 'waiting') {
      await context.jobs.send(
        QUEUE_NAME,
        { emailId, isDeadline: true },
        { startAfter: ATTACHMENT_TIMEOUT_SECONDS },
      );
    }
  } catch (error) {
    const { command, responseCode } = error as SmtpError;
    context.log.warn(
      { err: error, command, responseCode },
      `Attempt ${job.retryCount + 1} to send email ${emailId} failed`,
    );
    if (job.retryCount < job.retryLimit) throw error;
    await saveFailure(context, emailId, 'smtpUnavailable');
  }
}
