import type { TimeSpan } from '../../src/domain/calendar/timeSpan';
import { MAX_NOTE_LENGTH } from '../../src/domain/entities/noticeReply';
import type { EntityInput } from '../../src/domain/entities/registry';
import {
  filterByAddressee,
  getNextCreatedAt,
  hasConfirmed,
  listNotes,
} from '../../src/domain/notices/noticeState';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import { announceMove } from './announceMove';
import { getLinkedAppointment, isPlannedLink, type PlannedLink } from './linkedAppointment';
import { loadMoveOptions } from './moveOptions';
import { encodeSpan, type Refusal, type ReplyForm } from './replyForm';
import type { NoticeContext } from './serverEmails';

export const MAX_NOTES = 5;

interface ReplyTransaction {
  writer: DistrictWriter;
  link: PlannedLink;
  now: Date;
  canSendMail: boolean;
}

type ReplyHandler = (transaction: ReplyTransaction, form: ReplyForm) => Promise<Refusal | null>;

const HANDLERS: Record<ReplyForm['kind'], ReplyHandler> = {
  confirmation: saveConfirmation,
  move: saveMove,
  note: saveNote,
};

/** Returns null if the reply stands. Sending the same form twice saves it once. */
export async function saveReply(
  context: NoticeContext,
  token: string,
  form: ReplyForm,
): Promise<Refusal | null> {
  const { district } = await getLinkedAppointment(context.db, token, context.getNow());
  return writeToDistrict(context, district.id, { kind: 'customer' }, async (writer) => {
    // Read again under the district's lock, so that two customers cannot take one slot.
    const now = context.getNow();
    const link = await getLinkedAppointment(writer.db, token, now);
    if (!isPlannedLink(link)) return 'timeChanged';
    const canSendMail = context.mailer.isConfigured;
    return HANDLERS[form.kind]({ writer, link, now, canSendMail }, form);
  });
}

async function saveConfirmation(
  transaction: ReplyTransaction,
  { shownSpan }: ReplyForm,
): Promise<Refusal | null> {
  const { appointment, notice } = transaction.link;
  if (shownSpan !== encodeSpan(appointment)) return 'timeChanged';
  if (!hasConfirmed(transaction.link, appointment, notice)) {
    await createReply(transaction, appointment, { kind: 'confirmation' });
  }
  return null;
}

async function saveNote(
  transaction: ReplyTransaction,
  { note }: ReplyForm,
): Promise<Refusal | null> {
  const { appointment, notice, replies } = transaction.link;
  const earlierNotes = listNotes(filterByAddressee(replies, notice));
  if (note === '') return 'noteEmpty';
  if (note.length > MAX_NOTE_LENGTH) return 'noteTooLong';
  if (note === earlierNotes.at(-1)?.text) return null;
  if (earlierNotes.length >= MAX_NOTES) return 'noteLimit';
  await createReply(transaction, appointment, { kind: 'note', text: note });
  return null;
}

async function saveMove(transaction: ReplyTransaction, form: ReplyForm): Promise<Refusal | null> {
  const { writer, link, now, canSendMail } = transaction;
  const presentSpan = encodeSpan(link.appointment);
  if (form.slot === '') return 'slotMissing';
  if (form.slot === presentSpan) return null;
  if (form.shownSpan !== presentSpan) return 'timeChanged';
  const { slots } = await loadMoveOptions(writer.db, link, now);
  const slot = slots.find((freeSlot) => encodeSpan(freeSlot) === form.slot);
  if (!slot) return 'slotTaken';

  await writer.updateRecord('appointment', link.appointment.id, slot);
  await createReply(transaction, slot, { kind: 'move' });
  if (canSendMail) await announceMove(writer, link, slot, now);
  return null;
}

async function createReply(
  { writer, link, now }: ReplyTransaction,
  { start, end }: TimeSpan,
  content: Pick<EntityInput<'noticeReply'>, 'kind' | 'text'>,
): Promise<void> {
  const { id: noticeId, propertyId, appointmentId, addresseeRole, unitId } = link.notice;
  await writer.createRecord('noticeReply', {
    ...content,
    noticeId,
    propertyId,
    appointmentId,
    addresseeRole,
    unitId,
    start,
    end,
    createdAt: getNextCreatedAt(link, now),
  });
}
