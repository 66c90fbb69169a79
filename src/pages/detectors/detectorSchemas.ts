import type { ObjectSchema } from 'yup';
import {
  buildDateOrderTest,
  buildDateTest,
  pastDateSchema,
} from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { detector } from '../../domain/entities/detector';
import { detectorLog, type DeviceValues } from '../../domain/entities/detectorLog';
import type { EntityValues } from '../../domain/entities/registry';
import { i18n } from '../../i18n/i18n';

export type DetectorFormValues = DeviceValues &
  Pick<EntityValues<'detector'>, 'type' | 'room' | 'unitId' | 'installedOn'>;
export type LogFormValues = Pick<
  EntityValues<'detectorLog'>,
  'result' | 'failedChecks' | 'notes' | 'date'
>;

const expirySchema = detector.fields.expiresOn.schema;

function getTooEarlyMessage(): string {
  return i18n.t('detectors:validation.beforeInstallation');
}

export function buildDetectorSchema(firstLogDate?: string): ObjectSchema<DetectorFormValues> {
  const notAfterFirstLog = buildDateTest(
    () => i18n.t('detectors:validation.afterFirstLog'),
    (date) => date <= (firstLogDate ?? date),
  );
  return pickSchema(detector.fields, ['type', 'room', 'unitId', 'maker', 'serialNo']).shape({
    installedOn: pastDateSchema.required().test(notAfterFirstLog),
    expiresOn: expirySchema.test(buildDateOrderTest('installedOn', getTooEarlyMessage)),
  });
}

export function buildLogSchema(installedOn: string | undefined): ObjectSchema<LogFormValues> {
  const notBeforeInstallation = buildDateTest(
    getTooEarlyMessage,
    (date) => date >= (installedOn ?? date),
  );
  return pickSchema(detectorLog.fields, ['result', 'failedChecks', 'notes']).shape({
    date: pastDateSchema.required().test(notBeforeInstallation),
  });
}

/** With the device that a replacement installs. */
export function buildNewLogSchema(installedOn: string): ObjectSchema<LogFormValues & DeviceValues> {
  return buildLogSchema(installedOn)
    .concat(pickSchema(detector.fields, ['maker', 'serialNo']))
    .shape({
      expiresOn: expirySchema.when('result', {
        is: 'replaced',
        then: (schema) => schema.test(buildDateOrderTest('date', getTooEarlyMessage)),
      }),
    });
}
