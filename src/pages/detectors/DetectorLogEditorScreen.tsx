import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import {
  buildFormValues,
  CheckRow,
  EditorScreen,
  FormDateField,
  FormSection,
  FormTextField,
  MenuSection,
  SegmentedControl,
  toggleValue,
  useFieldProps,
} from '../../components';
import {
  DETECTOR_CHECKS,
  type DetectorCheck,
  type DetectorResult,
} from '../../domain/entities/detectorLog';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { logDetectors, replaceDetector, updateLog } from '../../services/detectors/detectors';
import { RecordGate } from '../property/RecordGate';
import { RecordMenu } from '../property/RecordMenu';
import { DeviceSection } from './DetectorFields';
import { buildLogSchema, buildNewLogSchema, type LogFormValues } from './detectorSchemas';

export function DetectorLogEditorScreen(): ReactElement {
  const { propertyId, detectorId, logId, result = 'ok' } = useRouteParams<'DetectorLogEditor'>();
  return logId ? (
    <RecordGate propertyId={propertyId} entity="detectorLog" recordId={logId}>
      {(_file, log) => log && <LogForm log={log} />}
    </RecordGate>
  ) : (
    <RecordGate propertyId={propertyId} entity="detector" recordId={detectorId}>
      {(_file, detector) => detector && <NewLogForm detector={detector} result={result} />}
    </RecordGate>
  );
}

function NewLogForm({
  detector,
  result,
}: {
  detector: EntityRecord<'detector'>;
  result: DetectorResult;
}): ReactElement {
  const { t } = useTranslation('detectors');
  const session = useSession();
  const date = useToday();
  const schema = buildNewLogSchema(detector.installedOn);
  return (
    <EditorScreen
      title={t('log.entry')}
      subtitle={detector.room}
      draftKey={`detectorLog:new:${detector.id}:${result}`}
      schema={schema}
      baseValues={{
        ...buildFormValues('detectorLog', schema, { result, date }),
        maker: detector.maker,
        serialNo: null,
        expiresOn: null,
      }}
      onSave={async ({ maker, serialNo, expiresOn, ...log }) =>
        log.result === 'replaced'
          ? replaceDetector(session, detector, log, { maker, serialNo, expiresOn })
          : logDetectors(session, [detector], log)
      }
    >
      <LogFields isNew startsWithOtherDefect={result === 'defect'} />
    </EditorScreen>
  );
}

function LogForm({ log }: { log: EntityRecord<'detectorLog'> }): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const detector = useRecord('detector', log.detectorId);
  const logSchema = buildLogSchema(detector?.installedOn);
  return (
    <EditorScreen
      title={t('log.entry')}
      subtitle={detector?.room}
      actions={
        <RecordMenu
          entity="detectorLog"
          recordId={log.id}
          name={t('log.name', { date: formatDate(log.date) })}
          onDeleted={navigation.goBack}
        />
      }
      draftKey={`detectorLog:${log.id}`}
      schema={logSchema}
      baseValues={buildFormValues('detectorLog', logSchema, log)}
      record={log}
      onSave={(_values, changes, session) => updateLog(session, log.id, changes)}
    >
      <LogFields startsWithOtherDefect={isOtherDefect(log)} />
    </EditorScreen>
  );
}

function isOtherDefect({ result, failedChecks }: LogFormValues): boolean {
  return result === 'defect' && failedChecks.length === 0;
}

interface LogFieldsProps {
  isNew?: boolean;
  startsWithOtherDefect: boolean;
}

function LogFields({ isNew, startsWithOtherDefect }: LogFieldsProps): ReactElement {
  const { t } = useTranslation('detectors');
  const { getOptions, getValueLabel } = useRecordLabels();
  const getProps = useFieldProps('detectorLog');
  const { values, setValues } = useFormikContext<LogFormValues>();
  // While a check has failed, the values do not tell whether there is another defect too.
  const [hadOtherDefect, setHadOtherDefect] = useState(startsWithOtherDefect);

  function selectResult(result: DetectorResult): void {
    void setValues({
      ...values,
      result,
      failedChecks: result === 'defect' ? values.failedChecks : [],
    });
  }

  function toggleCheck(check: DetectorCheck): void {
    const failedChecks = toggleValue(values.failedChecks, check);
    const hasOtherDefect = values.failedChecks.length > 0 ? hadOtherDefect : isOtherDefect(values);
    const isDefective = hasOtherDefect || failedChecks.length > 0;
    setHadOtherDefect(hasOtherDefect);
    void setValues({ ...values, failedChecks, result: isDefective ? 'defect' : 'ok' });
  }

  return (
    <>
      <SegmentedControl
        label={getProps('result').label}
        options={getOptions('detectorResult')}
        value={values.result}
        onChange={selectResult}
      />
      {values.result === 'replaced' ? (
        isNew && <DeviceSection title={t('newDevice')} hint={t('newDeviceHint')} />
      ) : (
        <MenuSection title={t('log.checks')} hint={t('log.checksHint')}>
          {DETECTOR_CHECKS.map((check) => (
            <CheckRow
              key={check}
              label={getValueLabel('detectorCheck', check)}
              value={!values.failedChecks.includes(check)}
              onChange={() => toggleCheck(check)}
            />
          ))}
        </MenuSection>
      )}
      <FormSection>
        <FormDateField {...getProps('date')} />
        <FormTextField {...getProps('notes')} isMultiline />
      </FormSection>
    </>
  );
}
