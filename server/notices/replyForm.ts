import * as yup from 'yup';
import type { TimeSpan } from '../../src/domain/calendar/timeSpan';
import { noticeReply } from '../../src/domain/entities/noticeReply';

// All control characters but the line feed and tab, and those that reverse the direction of text.
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu;

export const replyFormSchema = yup.object({
  kind: noticeReply.fields.kind.schema,
  /** The appointment's time as the page showed it, from `encodeSpan`. */
  shownSpan: yup.string().default(''),
  /** The chosen time, from `encodeSpan`. */
  slot: yup.string().default(''),
  note: yup
    .string()
    .transform((text: unknown) =>
      typeof text === 'string' ? text.replace(CONTROL_CHARACTER_PATTERN, '').trim() : text,
    )
    .default(''),
});

export type ReplyForm = yup.InferType<typeof replyFormSchema>;

/** Why a reply was not saved. */
export type Refusal =
  'timeChanged' | 'slotMissing' | 'slotTaken' | 'noteEmpty' | 'noteTooLong' | 'noteLimit';

export function encodeSpan({ start, end }: TimeSpan): string {
  return `${start}/${end}`;
}
