import type { InferType } from 'yup';
import { buildDateOrderTest, nearDateTest, pastDateSchema } from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { defect } from '../../domain/entities/defect';
import { dateSchema } from '../../domain/entities/schemas';
import { i18n } from '../../i18n/i18n';

const notBeforeFinding = buildDateOrderTest('foundOn', () =>
  i18n.t('defects:validation.beforeFinding'),
);

export const defectSchema = pickSchema(defect.fields, [
  'catalogueCode',
  'text',
  'area',
  'installationId',
  'severity',
  'closingNote',
]).shape({
  foundOn: pastDateSchema.required(),
  deadline: dateSchema.required().test(notBeforeFinding).test(nearDateTest),
  closedOn: pastDateSchema.nullable().test(notBeforeFinding),
});

export type DefectFormValues = InferType<typeof defectSchema>;
