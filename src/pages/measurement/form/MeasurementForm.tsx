import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import {
  Card,
  IconButton,
  Screen,
  SegmentedControl,
  Stack,
  TextField,
  useLayout,
} from '../../../components';
import { listAnalyzers } from '../../../database/queries/analyzers';
import type { PropertyFile } from '../../../database/queries/propertyFile';
import { formatStreetLine } from '../../../domain/addresses/addressFormat';
import { listAnalyzerUses } from '../../../domain/analyzer/analyzerRegister';
import { findPattern, isSolidFuelPattern } from '../../../domain/certificates/pattern';
import type { EntityRecord } from '../../../domain/entities/registry';
import { listAppliances } from '../../../domain/measurement/appliances';
import type { MeasurementType } from '../../../domain/measurement/checkItems';
import { evaluateEntry } from '../../../domain/measurement/evaluateEntry';
import {
  canInspectOnly,
  getRecurringType,
  RECURRING_TYPES,
} from '../../../domain/measurement/formType';
import { getLastReadings } from '../../../domain/measurement/history';
import {
  applyReading,
  enterText,
  type MeasurementEntry,
} from '../../../domain/measurement/measurementEntry';
import { resolveLimits } from '../../../domain/measurement/resolveLimits';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { useSession } from '../../../hooks/useSession';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import type { FormDraft } from '../../../services/drafts/formDraft';
import { AnalyzerButton } from '../../analyzer/AnalyzerButton';
import { ImportSheet } from '../../analyzer/ImportSheet';
import { useAnalyzerImport } from '../../analyzer/useAnalyzerImport';
import { useApplianceText } from '../useApplianceText';
import { AdviceSection } from './AdviceSection';
import { AnalyzerFields, ExpiredAnalyzerWarnings } from './AnalyzerFields';
import { ApplianceSection } from './ApplianceSection';
import { CertificateHint } from './CertificateHint';
import { ChecklistSection } from './ChecklistSection';
import { FormKeypad } from './FormKeypad';
import { ImportNotice } from './ImportNotice';
import { isLowWindow } from './keypadLayout';
import { LiveVerdict } from './LiveVerdict';
import { QuantitySection } from './QuantitySection';
import { SaveBar } from './SaveBar';
import { useFieldFocus } from './useFieldFocus';
import { useMeasurementEntry } from './useMeasurementEntry';
import { useSaveMeasurement } from './useSaveMeasurement';

interface MeasurementFormProps {
  /** A new `routine` form switches between that type and `flueInspection`. */
  type: MeasurementType;
  file: PropertyFile;
  district: EntityRecord<'district'> | null;
  /** The property's measurements, newest first. */
  measurements: EntityRecord<'measurement'>[];
  /** The measurement that is being corrected. */
  original: EntityRecord<'measurement'> | undefined;
  draft: FormDraft<MeasurementEntry>;
}

export function MeasurementForm({
  type: openedType,
  file,
  district,
  measurements,
  original,
  draft: initialDraft,
}: MeasurementFormProps): ReactElement {
  const { t } = useTranslation(['measurement', 'analyzer', 'records']);
  const params = useRouteParams<'Measurement'>();
  const [{ qrInterface }] = useSettings();
  const { width, height } = useLayout();
  const describeAppliance = useApplianceText(file.units);
  const { user } = useSession();
  const register = useLocalQuery(listAnalyzers) ?? [];
  const focus = useFieldFocus();
  const scrollView = useRef<ScrollView>(null);
  const { entry, setEntry, draft, restoredBanner, selectAppliance } = useMeasurementEntry(
    initialDraft,
    { type: openedType, propertyId: file.property.id },
  );
  const changeEntry = (changes: Partial<MeasurementEntry>): void =>
    setEntry((current) => ({ ...current, ...changes }));

  const installation = file.installations.find(({ id }) => id === entry.installationId);
  const appliance = installation && describeAppliance(installation);
  const limits = resolveLimits(installation ?? {}, district);
  const isRecurringVisit = openedType === 'routine' && !original;
  const type = isRecurringVisit ? getRecurringType(installation, limits, entry) : openedType;
  const appliances = listAppliances(file.installations, type, useToday());
  const isApplianceFixed =
    Boolean(original ?? params.installationId) ||
    (appliances.length === 1 && type !== 'newInstallation');
  const evaluation = evaluateEntry(entry, type, limits, installation);
  const hasFlueGasFields = evaluation.groups.some(({ name }) => name === 'flueGas');
  const lastReadings = getLastReadings(measurements, entry.installationId, original?.takenAt);
  const analyzerUses = listAnalyzerUses(register, {
    entry,
    values: evaluation.enteredValues,
    userId: user.id,
    original,
  });
  const saveEntry = useSaveMeasurement({
    type,
    entry,
    evaluation,
    draft,
    focus,
    appointmentId: params.appointmentId,
    measurementId: original?.id,
  });

  const analyzerImport = useAnalyzerImport((reading, source) => {
    focus.closeKeypad();
    setEntry((current) => applyReading(current, reading, source));
    // A stove's short form would hide the imported values.
    if (!hasFlueGasFields) changeEntry({ chosenType: 'routine' });
    // Warnings about the reading stand at the top.
    scrollView.current?.scrollTo({ y: 0, animated: false });
  });
  const startImport = useEffectEvent(() => void analyzerImport.importFromAnalyzer());
  useEffect(() => {
    if (params.startsImport) startImport();
  }, [params.startsImport]);
  const fileAction = {
    label: t('analyzer:import.fromFile'),
    icon: DocumentDownload,
    onPress: analyzerImport.importFile,
  };

  function showVerdict(): void {
    focus.closeKeypad();
    scrollView.current?.scrollToEnd({ animated: false });
  }

  const { activeName } = focus;
  // A phone in landscape has room for the keypad and one row of fields, and nothing else.
  const showsFieldsOnly = activeName !== null && isLowWindow(width, height);
  const title = original ? t('form.correctionTitle') : t(`titles.${type}`);
  return (
    <Screen
      scrollRef={scrollView}
      title={showsFieldsOnly ? undefined : title}
      subtitle={
        appliance
          ? joinDetails([appliance.label, appliance.detail])
          : formatStreetLine(file.property)
      }
      actions={
        hasFlueGasFields && (
          <>
            {qrInterface && (
              <IconButton
                icon={ScanBarcode}
                label={t('analyzer:qr.scan')}
                onPress={analyzerImport.openScanner}
              />
            )}
            <AnalyzerButton onPress={analyzerImport.importFromAnalyzer} />
          </>
        )
      }
      isFooterFullWidth
      footer={
        showsFieldsOnly ? null : (
          <SaveBar evaluation={evaluation} onShowVerdict={showVerdict} onSave={saveEntry} />
        )
      }
      dock={
        activeName && (
          <FormKeypad
            groups={evaluation.groups}
            activeName={activeName}
            hasText={Boolean(entry.texts[activeName])}
            focus={focus}
            onUpdate={setEntry}
          />
        )
      }
    >
      {restoredBanner}
      {(!isApplianceFixed || !installation) && (
        <ApplianceSection
          file={file}
          appliances={appliances}
          selectedId={entry.installationId}
          onSelect={selectAppliance}
        />
      )}
      {isRecurringVisit && canInspectOnly(installation) && (
        <SegmentedControl
          label={t('form.scope')}
          options={RECURRING_TYPES.map((value) => ({ value, label: t(`titles.${value}`) }))}
          value={type === 'flueInspection' ? type : 'routine'}
          onChange={(chosenType) => {
            focus.closeKeypad();
            changeEntry({ chosenType });
          }}
        />
      )}
      <ImportNotice entry={entry} />
      <ExpiredAnalyzerWarnings uses={analyzerUses} />
      {evaluation.groups.map((group) => (
        <QuantitySection
          key={group.name}
          group={group}
          texts={entry.texts}
          lastValues={lastReadings.values}
          evaluation={evaluation}
          focus={focus}
          action={group.name === 'flueGas' ? fileAction : undefined}
          onChange={(name, text) => setEntry((current) => enterText(current, name, text))}
        >
          {group.name === 'gas' && (
            <TextField
              kind="code"
              label={t('meterNo')}
              value={entry.meterNo}
              onFocus={focus.closeKeypad}
              onChange={(meterNo) => changeEntry({ meterNo })}
            />
          )}
        </QuantitySection>
      ))}
      <ChecklistSection
        type={type}
        appliance={installation ?? null}
        results={entry.checkResults}
        lastResults={lastReadings.checkResults}
        onChange={(checkResults) => changeEntry({ checkResults })}
      />
      {isSolidFuelPattern(findPattern(installation)) && (
        <AdviceSection
          results={entry.checkResults}
          onChange={(checkResults) => changeEntry({ checkResults })}
        />
      )}
      <Card>
        <Stack>
          <AnalyzerFields
            register={register}
            uses={analyzerUses}
            onChoose={(kind, id) =>
              changeEntry({ analyzerChoices: { ...entry.analyzerChoices, [kind]: id } })
            }
          />
          <TextField
            isMultiline
            label={t('records:fields.notes')}
            value={entry.notes}
            onFocus={focus.closeKeypad}
            onChange={(notes) => changeEntry({ notes })}
          />
        </Stack>
      </Card>
      {installation && type !== 'gasInspection' && <CertificateHint installation={installation} />}
      <LiveVerdict
        type={type}
        evaluation={evaluation}
        propertyId={file.property.id}
        installationId={installation?.id}
        takenAt={original?.takenAt}
      />
      <ImportSheet analyzerImport={analyzerImport} />
    </Screen>
  );
}
