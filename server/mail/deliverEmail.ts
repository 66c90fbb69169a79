import type { EmailFailureReason, WithdrawalReason } from '../../src/domain/entities/email';
import { isEmailAddress } from '../../src/domain/mail/emailAddress';
import { buildNoticeMailParts, isNoticeOutdated } from '../notices/noticeDelivery';
import { writeToDistrict } from '../sync/districtWriter';
import { selectRecords, type StoredRecord } from '../sync/recordQueries';
import { findAttachmentFiles, readAttachments } from './attachments';
import type { MailContext } from './mailContext';
import { recordMailedSteps } from './recordMailedSteps';
import { lockAndFindAcceptance, sendOnce, type SendResult } from './sendOnce';
import { findStaleReason } from './staleAttachments';

type Email = StoredRecord<'email'>;

type DeliveryResult =
  | SendResult
  | { outcome: 'waiting' | 'notQueued' }
  | { outcome: 'withdrawn'; reason: WithdrawalReason };

/** Tries to send a queued e-mail and records a final outcome on it. It is safe to repeat. */
export async function deliverEmail(context: MailContext, emailId: string): Promise<DeliveryResult> {
  const email = await findQueuedEmail(context, emailId);
  if (!email) return { outcome: 'notQueued' };
  const result = await sendEmail(context, email);
  if (result.outcome === 'sent') await saveSuccess(context, email, result.acceptedAt);
  if (result.outcome === 'failed') await saveFailure(context, emailId, result.reason);
  if (result.outcome === 'withdrawn') await saveWithdrawal(context, email, result.reason);
  return result;
}

export async function saveFailure(
  context: MailContext,
  emailId: string,
  failureReason: EmailFailureReason,
): Promise<void> {
  const email = await findQueuedEmail(context, emailId);
  if (!email) return;
  await writeToDistrict(context, email.districtId, { kind: 'server' }, (writer) =>
    writer.updateRecord('email', emailId, { status: 'failed', failureReason }),
  );
}

function findQueuedEmail({ db }: MailContext, emailId: string): Promise<Email | undefined> {
  return selectRecords(db, 'email')
    .where('id', '=', emailId)
    .where('status', '=', 'queued')
    .executeTakeFirst();
}

async function sendEmail(context: MailContext, email: Email): Promise<DeliveryResult> {
  const reason = await findWithdrawalReason(context, email);
  if (reason) {
    const acceptedAt = await lockAndFindAcceptance(context.mailDb, email.id);
    return acceptedAt ? { outcome: 'sent', acceptedAt } : { outcome: 'withdrawn', reason };
  }
  if (!context.mailer.isConfigured) return { outcome: 'failed', reason: 'smtpNotConfigured' };
  const lookup = await findAttachmentFiles(context, email);
  if (lookup.outcome !== 'found') return lookup;

  const district = await selectRecords(context.db, 'district')
    .where('id', '=', email.districtId)
    .executeTakeFirstOrThrow();
  const parts = email.noticeId
    ? await buildNoticeMailParts(context, district, email.noticeId, email.body)
    : { text: email.body, attachments: await readAttachments(lookup.files) };
  return sendOnce(context, email, {
    senderName: district.firmName ?? district.name,
    replyTo: district.email && isEmailAddress(district.email) ? district.email : undefined,
    to: { name: '', address: email.toAddress },
    // If a crash repeats the last step, mail programs recognise the copy by this id.
    messageId: `<${email.id}@kehrtag>`,
    subject: email.subject,
    ...parts,
  });
}

async function findWithdrawalReason(
  context: MailContext,
  email: Email,
): Promise<WithdrawalReason | null> {
  if (email.withdrawalReason) return email.withdrawalReason;
  const { noticeId, toAddress } = email;
  if (noticeId && (await isNoticeOutdated(context, noticeId, toAddress))) return 'noticeOutdated';
  return findStaleReason(context.db, email);
}

function saveWithdrawal(
  context: MailContext,
  { id, districtId }: Email,
  reason: WithdrawalReason,
): Promise<void> {
  return writeToDistrict(context, districtId, { kind: 'server' }, async (writer) => {
    const email = await writer.findRecord('email', id);
    if (email?.status !== 'queued') return;
    const withdrawalReason = email.withdrawalReason ?? reason;
    await writer.updateRecord('email', id, { status: 'withdrawn', withdrawalReason });
  });
}

function saveSuccess(context: MailContext, email: Email, acceptedAt: Date): Promise<void> {
  return writeToDistrict(context, email.districtId, { kind: 'server' }, async (writer) => {
    const sentEmail = await writer.updateRecord('email', email.id, {
      status: 'sent',
      sentAt: acceptedAt.toISOString(),
    });
    await recordMailedSteps(writer, sentEmail);
    for (const { entity, recordId } of email.attachments) {
      if (entity !== 'document') await writer.updateRecord(entity, recordId, { status: 'sent' });
    }
  });
}
