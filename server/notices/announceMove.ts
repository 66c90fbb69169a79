import { randomBytes } from 'node:crypto';
import type { TimeSpan } from '../../src/domain/calendar/timeSpan';
import { findMailAddress } from '../../src/domain/notices/noticeDrafts';
import { TOKEN_BYTE_COUNT } from '../../src/domain/notices/noticeLink';
import {
  getNextCreatedAt,
  isPlannedFor,
  listLatestByAddressee,
} from '../../src/domain/notices/noticeState';
import type { DistrictWriter } from '../sync/districtWriter';
import type { PlannedLink } from './linkedAppointment';
import { queueNoticeEmail } from './serverEmails';

/** Mails the time that a customer chose to everyone who had a notice and has an address. */
export async function announceMove(
  writer: DistrictWriter,
  link: PlannedLink,
  slot: TimeSpan,
  now: Date,
): Promise<void> {
  const { id: appointmentId, propertyId, userId } = link.appointment;
  for (const lastNotice of listLatestByAddressee(link.notices)) {
    const { addresseeRole, unitId, contactId } = lastNotice;
    const toAddress = contactId && findMailAddress(await writer.findRecord('contact', contactId));
    if (!toAddress || !isPlannedFor(link.appointment, lastNotice)) continue;
    const notice = await writer.createRecord('notice', {
      ...slot,
      propertyId,
      appointmentId,
      addresseeRole,
      unitId,
      contactId,
      kind: 'change',
      channel: 'email',
      token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
      serverUrl: link.notice.serverUrl,
      createdAt: getNextCreatedAt(link, now),
    });
    const envelope = { toAddress, userId, createdAt: now.toISOString() };
    const wording = { kind: 'change', previousSpan: link.appointment } as const;
    await queueNoticeEmail(writer, notice, envelope, wording);
  }
}
