import { buildDateOrderTest, nearDateTest, pastDateSchema } from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { installation } from '../../domain/entities/installation';
import { textSchema } from '../../domain/entities/schemas';
import { APPLIANCE_FEATURES } from '../../domain/installations/applianceFeatures';
import { i18n } from '../../i18n/i18n';

const { fields } = installation;

export const installationSchema = pickSchema(fields, [
  'unitId',
  'fireplaceId',
  'location',
  'maker',
  'model',
  'serialNo',
  'notes',
  'fuel',
  'nominalKw',
  'applianceType',
  'burnerType',
  ...APPLIANCE_FEATURES,
  'usageIntensity',
  'usageType',
  'technicalData',
  'operatingGround',
  'material',
  'crossSection',
  'length_m',
  'isExterior',
]).shape({
  // An id or `NEW_CHIMNEY`.
  chimneyId: textSchema.nullable(),
  ratingPlateOn: pastDateSchema.nullable(),
  commissionedOn: pastDateSchema.nullable(),
  decommissionedOn: fields.decommissionedOn.schema
    .test(nearDateTest)
    .test(
      buildDateOrderTest('commissionedOn', () =>
        i18n.t('installations:validation.decommissionedOn'),
      ),
    ),
});

/** Every limit and interval depends on the fuel. */
export const fireplaceSchema = installationSchema.shape({
  fuel: fields.fuel.schema.test('required', (value) => value !== null),
});
