import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Card, IconButton, Screen, TextField, useLayout } from '../../../components';
import type { PropertyFile } from '../../../database/queries/propertyFile';
import { formatStreetLine } from '../../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../../domain/entities/registry';
import { listAppliances } from '../../../domain/measurement/appliances';
import type { MeasurementType } from '../../../domain/measurement/checkItems';
import { evaluateEntry } from '../../../domain/measurement/evaluateEntry';
import { getLastValues } from '../../../domain/measurement/history';
import {
  applyReading,
  enterText,
  type MeasurementEntry,
} from '../../../domain/measurement/measurementEntry';
import { resolveLimits } from '../../../domain/measurement/resolveLimits';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import type { FormDraft } from '../../../services/drafts/formDraft';
import { AnalyzerButton } from '../../analyzer/AnalyzerButton';
import { ImportSheet } from '../../analyzer/ImportSheet';
import { useAnalyzerImport } from '../../analyzer/useAnalyzerImport';
import { useApplianceText } from '../useApplianceText';
import { ApplianceSection } from './ApplianceSection';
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
  type,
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
  const focus = useFieldFocus();
  const scrollView = useRef<ScrollView>(null);
  const { entry, setEntry, draft, restoredBanner, selectAppliance } = useMeasurementEntry(
    initialDraft,
    { type, propertyId: file.property.id },
  );
  const changeEntry = (changes: Partial<MeasurementEntry>): void =>
    setEntry((current) => ({ ...current, ...changes }));

  const installation = file.installations.find(({ id }) => id === entry.installationId);
  const appliance = installation && describeAppliance(installation);
  const appliances = listAppliances(file.installations, type, useToday());
  const isApplianceFixed =
    Boolean(original ?? params.installationId) ||
    (appliances.length === 1 && type !== 'newInstallation');
  const evaluation = evaluateEntry(entry, type, resolveLimits(installation ?? {}, district));
  const lastValues = getLastValues(measurements, entry.installationId, original?.takenAt);
  const [saveEntry, isSaving] = useSaveMeasurement({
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
        type !== 'gasInspection' && (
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
          <SaveBar
            evaluation={evaluation}
            isSaving={isSaving}
            onShowVerdict={showVerdict}
            onSave={saveEntry}
          />
        )
      }
      dock={
        activeName && (
          <FormKeypad
            groups={evaluation.groups}
            activeName={activeName}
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
      <ImportNotice entry={entry} />
      {evaluation.groups.map((group) => (
        <QuantitySection
          key={group.name}
          group={group}
          texts={entry.texts}
          lastValues={lastValues}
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
        results={entry.checkResults}
        onChange={(checkResults) => changeEntry({ checkResults })}
      />
      <Card>
        <TextField
          isMultiline
          label={t('records:fields.notes')}
          value={entry.notes}
          onFocus={focus.closeKeypad}
          onChange={(notes) => changeEntry({ notes })}
        />
      </Card>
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
