import { describeEntity } from './description';
import { field, optional } from './fields';
import { noticeSubjectFields } from './notice';

export const MAX_NOTE_LENGTH = 500;

/** What a customer sent from a notice's link. `start` and `end` of a move are the new time. */
export const noticeReply = describeEntity(
  {
    ...noticeSubjectFields,
    noticeId: field.reference('notice', 'keep'),
    kind: field.choice(['confirmation', 'move', 'note']),
    /** The text of a note. */
    text: optional(field.text(MAX_NOTE_LENGTH)),
  },
  { scope: 'property', appendOnly: true, serverOnlyActions: ['create', 'update', 'delete'] },
);
