import * as yup from 'yup';
import { pastDateSchema, pickSchema } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { statutoryCheck, type CheckKind } from '../../domain/entities/statutoryCheck';
import {
  assessCheckStart,
  type CheckDraft,
  type CheckMarks,
} from '../../domain/statutoryChecks/checkFindings';
import type { SurveyHistory } from '../../domain/statutoryChecks/surveyHistory';
import { i18n } from '../../i18n/i18n';

const { fields } = statutoryCheck;

// The marks are validated in the sheets that set them, because a block has hundreds.
const checkSchema = pickSchema(fields, [
  'propertyId',
  'kind',
  'notes',
  'earlyReason',
  'cause',
  'minutes',
]).shape({
  date: pastDateSchema,
  acceptanceFormId: yup.string().nullable().defined(),
  checkedIds: yup.mixed<CheckMarks['checkedIds']>().defined(),
  moistures: yup.mixed<CheckMarks['moistures']>().defined(),
  banReasons: yup.mixed<CheckMarks['banReasons']>().defined(),
});

export type CheckValues = yup.InferType<typeof checkSchema>;

export function buildCheckSchema(kind: CheckKind, history: SurveyHistory): yup.Schema<CheckValues> {
  const requireIf = <Value>(
    schema: yup.Schema<Value>,
    isRequired: (values: CheckValues) => boolean,
  ): yup.Schema<Value> =>
    schema.test(
      'required',
      () => i18n.t('common:validation.required'),
      (value, { parent }) => Boolean(value) || !isRequired(parent as CheckValues),
    );
  const isCauseCheck = (): boolean => kind === 'causeCheck';
  return checkSchema.shape({
    cause: requireIf(fields.cause.schema, isCauseCheck),
    minutes: requireIf(fields.minutes.schema, isCauseCheck),
    earlyReason: requireIf(
      fields.earlyReason.schema,
      (values) => assessCheckStart(history, values).tooRecentSurveyDate !== null,
    ),
  });
}

export function buildBaseValues(
  { propertyId, kind, date }: Pick<CheckDraft, 'propertyId' | 'kind' | 'date'>,
  forms: readonly EntityRecord<'acceptanceForm'>[],
): CheckValues {
  return {
    propertyId,
    kind,
    date,
    notes: null,
    earlyReason: null,
    cause: null,
    minutes: null,
    acceptanceFormId: forms.find(({ isFinalStage }) => isFinalStage)?.id ?? null,
    checkedIds: [],
    moistures: {},
    banReasons: {},
  };
}

export function toCheckDraft(
  { acceptanceFormId, ...values }: CheckValues,
  forms: readonly EntityRecord<'acceptanceForm'>[],
): CheckDraft {
  const form = forms.find(({ id }) => id === acceptanceFormId);
  const usedForm = form && { title: form.title, text: form.text, isFinalStage: form.isFinalStage };
  return { ...values, usedForm };
}
