import { buildIssuer } from '../../src/domain/documents/parties';
import type { EntityInput, EntityRecord } from '../../src/domain/entities/registry';
import { buildNoticeMessage, type NoticeContent } from '../../src/domain/notices/noticeText';
import { listSurveyorNames } from '../../src/domain/statutoryChecks/surveyNotice';
import type { Mailer } from '../mail/mailer';
import type { DistrictWriter } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { selectRecords } from '../sync/recordQueries';

export interface NoticeContext extends WriteContext {
  mailer: Pick<Mailer, 'isConfigured'>;
}

type Envelope = Pick<EntityInput<'email'>, 'toAddress' | 'userId' | 'createdAt'> & { id?: string };

/** Queues an e-mail about `notice` that no device has written: a reminder or a customer's move. */
export async function queueNoticeEmail(
  writer: DistrictWriter,
  notice: EntityRecord<'notice'>,
  envelope: Envelope,
  wording: Pick<NoticeContent, 'kind' | 'previousSpan'>,
): Promise<void> {
  const { id: noticeId, propertyId, appointmentId, unitId, start, end } = notice;
  const appointment = await writer.findRecord('appointment', appointmentId);
  const property = await writer.findRecord('property', propertyId);
  const district = await writer.findRecord('district', property?.districtId ?? '');
  if (!appointment || !property || !district) {
    throw new Error(`notice ${noticeId} lacks its appointment, property or district`);
  }
  const unit = unitId ? await writer.findRecord('unit', unitId) : null;
  const users = await selectRecords(writer.db, 'user')
    .where('districtId', '=', district.id)
    .execute();
  const surveyorNames = listSurveyorNames(appointment, users);
  const message = buildNoticeMessage(
    { issuer: buildIssuer(district), language: district.documentLanguage },
    { ...wording, appointment, property, unit, surveyorNames, start, end },
  );
  await writer.createRecord('email', { ...envelope, ...message, propertyId, noticeId });
}
