import type { Schema } from 'yup';
import { validateForm } from '../components/forms/formSchema';
import type { UntypedValues } from '../domain/entities/validation';
import { buildAppointmentFormSchema } from './calendar/appointmentForm';
import { defectSchema } from './defects/defectSchema';
import {
  buildDetectorSchema,
  buildLogSchema,
  buildNewLogSchema,
} from './detectors/detectorSchemas';
import { checkSchema } from './energyLaw/checkSchema';
import { installationSchema } from './installations/installationSchema';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';
const MISTYPED_DATE = '2062-03-10';

/** The error of the first of `values`. */
function findError(schema: Schema, values: UntypedValues, storedValues?: UntypedValues) {
  const context = { getNow: () => new Date(`${TODAY}T09:00`), storedValues };
  return validateForm(schema, values, context)[Object.keys(values)[0]];
}

test.each([
  [{ commissionedOn: MISTYPED_DATE }, 'in the future', installationSchema],
  [{ ratingPlateOn: '2027-03-11' }, 'in the future', installationSchema],
  [
    { decommissionedOn: YESTERDAY, commissionedOn: TODAY },
    'after the commissioning',
    installationSchema,
  ],
  [{ decommissionedOn: MISTYPED_DATE }, '5 years ahead', installationSchema],
  [{ date: YESTERDAY }, 'before the detector’s installation', buildLogSchema(TODAY)],
  [{ installedOn: TODAY }, 'an earlier entry', buildDetectorSchema(YESTERDAY)],
  [{ expiresOn: YESTERDAY, installedOn: TODAY }, 'before the detector’s', buildDetectorSchema()],
  [
    { expiresOn: YESTERDAY, date: TODAY, result: 'replaced' },
    'before the detector’s',
    buildNewLogSchema(YESTERDAY),
  ],
  [{ deadline: YESTERDAY, checkedOn: TODAY, status: 'notMet' }, 'before the check', checkSchema],
  [{ deadline: MISTYPED_DATE, foundOn: TODAY }, '5 years ahead', defectSchema],
  [
    { date: MISTYPED_DATE, startTime: '08:00', endTime: '09:00' },
    '5 years ahead',
    buildAppointmentFormSchema(null),
  ],
])('refuses %j with "%s"', (values, message, schema) => {
  expect(findError(schema, values)).toContain(message);
});

test.each([
  [{ commissionedOn: TODAY }, installationSchema],
  [{ commissionedOn: null }, installationSchema],
  [{ decommissionedOn: '2027-12-31', commissionedOn: null }, installationSchema],
  [{ date: TODAY }, buildLogSchema(TODAY)],
  [{ deadline: YESTERDAY, checkedOn: TODAY, status: 'met' }, checkSchema],
])('accepts %j', (values, schema) => {
  expect(findError(schema, values)).toBeUndefined();
});

describe('a stored record', () => {
  const storedValues = { commissionedOn: MISTYPED_DATE };

  test('keeps an impossible date that the user leaves alone', () => {
    expect(findError(installationSchema, storedValues, storedValues)).toBeUndefined();
  });

  test('takes no other impossible date', () => {
    const values = { commissionedOn: '2061-03-10' };
    expect(findError(installationSchema, values, storedValues)).toContain('in the future');
  });

  test('takes no edit that makes an unchanged date impossible', () => {
    const check = { deadline: YESTERDAY, checkedOn: YESTERDAY, status: 'notMet' };
    expect(findError(checkSchema, { ...check, checkedOn: TODAY }, check)).toContain(
      'before the check',
    );
  });
});
