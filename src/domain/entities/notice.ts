import * as yup from 'yup';
import { TOKEN_PATTERN } from '../notices/noticeLink';
import { describeEntity } from './description';
import { field, optional, type Field } from './fields';

/** `manager` is whoever answers for the whole house without living in the flat concerned. */
const ADDRESSEE_ROLES = ['occupant', 'manager'] as const;

/** `missedVisit` announces the follow-up of a visit without access. */
const NOTICE_KINDS = ['announcement', 'change', 'missedVisit', 'cancellation'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const NOTICE_CHANNELS = ['email', 'card', 'inPerson'] as const;
export type NoticeChannel = (typeof NOTICE_CHANNELS)[number];

/** Only the district's devices receive these fields. Every other output omits them. */
export const SECRET_FIELDS = ['token'];

const tokenField: Field<string> = {
  kind: 'text',
  schema: yup.string().matches(TOKEN_PATTERN).defined(),
};

/** Whom a notice or a reply concerns, and the time that it names. */
export const noticeSubjectFields = {
  propertyId: field.propertyId(),
  appointmentId: field.reference('appointment', 'keep'),
  addresseeRole: field.choice(ADDRESSEE_ROLES),
  /** Set for a flat of a block. */
  unitId: optional(field.reference('unit', 'keep')),
  start: field.timestamp(),
  end: field.timestamp(),
  createdAt: field.timestamp(),
};

/** One addressee was told that an appointment takes place at a time, or that it does not. */
export const notice = describeEntity(
  {
    ...noticeSubjectFields,
    contactId: optional(field.reference('contact', 'keep')),
    kind: field.choice(NOTICE_KINDS),
    channel: field.choice(NOTICE_CHANNELS),
    /** The credential of the link. Null if the notice has none. */
    token: optional(tokenField),
    /** The link's base: the address at which the sender's device reached the server. */
    serverUrl: optional(field.text()),
  },
  { scope: 'property', appendOnly: true },
);
