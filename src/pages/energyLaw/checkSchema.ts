import { buildDateOrderTest, pastDateSchema } from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { energyLawCheck } from '../../domain/entities/energyLawCheck';
import { i18n } from '../../i18n/i18n';

const { fields } = energyLawCheck;
const notBeforeCheck = buildDateOrderTest('checkedOn', () =>
  i18n.t('energyLaw:deadlineBeforeCheck'),
);

export const checkSchema = pickSchema(fields, ['status']).shape({
  deadline: fields.deadline.schema.when('status', {
    is: 'notMet',
    then: (schema) => schema.test(notBeforeCheck).required(),
  }),
  reason: fields.reason.schema.when('status', {
    is: 'exempt',
    then: (schema) => schema.required(),
  }),
  checkedOn: pastDateSchema.required(),
});
