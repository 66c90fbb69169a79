import * as yup from 'yup';
import { letterFields } from '../documents/letterFields';
import { FORM_FIELD_NAMES, FORM_TEMPLATE_NAMES, type FormValues } from '../forms/formTemplates';
import { LIMITS } from '../limits';
import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { textSchema } from './schemas';

const FORM_STATUSES = ['draft', 'signed', 'sent'] as const;

const fieldValueSchema = textSchema.max(LIMITS.longTextLength).optional();
const formValuesSchema: yup.Schema<FormValues> = yup
  .object(Object.fromEntries(FORM_FIELD_NAMES.map((name) => [name, fieldValueSchema])))
  .defined();

/** Signing creates a new record and deletes the draft, so no edit of the draft can reach it. */
export const formDoc = describeEntity(
  {
    propertyId: field.propertyId(),
    userId: optional(field.userId()),
    template: field.choice(FORM_TEMPLATE_NAMES),
    fields: field.json(formValuesSchema),
    ...letterFields,
    createdAt: optional(field.timestamp()),
    signatureId: optional(field.reference('signature', 'keep')),
    pdfUri: optional(field.file()),
    status: withDefault(field.choice(FORM_STATUSES), 'draft'),
    searchText: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    mergeGroups: [['template', 'fields']],
    writeOnceFields: ['pdfUri'],
    finality: {
      isFinal: (values) => values.status !== 'draft',
      mutableFields: ['status'],
    },
    deriveFields: ({ recipient }) => ({ searchText: buildSearchText([recipient?.name ?? null]) }),
  },
);
