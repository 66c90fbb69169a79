import type { InferType, TestConfig } from 'yup';
import { pastDateSchema, pickSchema } from '../../components';
import { defect } from '../../domain/entities/defect';
import { dateSchema } from '../../domain/entities/schemas';
import { i18n } from '../../i18n/i18n';

const notBeforeFinding: TestConfig<string | null> = {
  name: 'notBeforeFinding',
  message: () => i18n.t('defects:validation.beforeFinding'),
  test: (date, { parent }) => !date || date >= parent.foundOn,
};

export const defectSchema = pickSchema(defect.fields, [
  'catalogueCode',
  'text',
  'area',
  'installationId',
  'severity',
  'closingNote',
]).shape({
  foundOn: pastDateSchema.required(),
  deadline: dateSchema.required().test(notBeforeFinding),
  closedOn: pastDateSchema.nullable().test(notBeforeFinding),
});

export type DefectFormValues = InferType<typeof defectSchema>;
