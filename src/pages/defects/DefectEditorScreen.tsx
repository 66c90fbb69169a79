import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { buildFormValues, Button, EditorScreen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { proposeDeadline } from '../../domain/defects/deadline';
import type { DefectSeverity } from '../../domain/entities/defect';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { createDefect, updateDefect } from '../../services/findings/defects';
import { useCreateReport } from '../documents/useCreateReport';
import { DefectPhotos } from '../photos/DefectPhotos';
import { RecordGate } from '../property/RecordGate';
import { RecordMenu } from '../property/RecordMenu';
import { ClosingFields, DefectFields } from './DefectFields';
import { defectSchema } from './defectSchema';

const INITIAL_SEVERITY: DefectSeverity = 'major';

export function DefectEditorScreen(): ReactElement {
  const { propertyId, defectId, installationId } = useRouteParams<'DefectEditor'>();
  return (
    <RecordGate propertyId={propertyId} entity="defect" recordId={defectId}>
      {(file, defect) =>
        defect ? (
          <DefectForm file={file} defect={defect} />
        ) : (
          <NewDefectForm file={file} installationId={installationId} />
        )
      }
    </RecordGate>
  );
}

function NewDefectForm({
  file,
  installationId,
}: {
  file: PropertyFile;
  installationId?: string;
}): ReactElement {
  const { t } = useTranslation('defects');
  const session = useSession();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'DefectEditor'>>();
  const today = useToday();
  const isAddingPhotosRef = useRef(false);
  const propertyId = file.property.id;
  return (
    <EditorScreen
      title={t('newTitle')}
      subtitle={formatStreetLine(file.property)}
      draftKey={`defect:new:${installationId ?? propertyId}`}
      schema={defectSchema}
      baseValues={buildFormValues('defect', defectSchema, {
        installationId,
        area: file.installations.find(({ id }) => id === installationId)?.kind,
        severity: INITIAL_SEVERITY,
        foundOn: today,
        deadline: proposeDeadline(INITIAL_SEVERITY, today),
      })}
      onSave={(values) => createDefect(session, { ...values, propertyId })}
      onSaved={({ id }) =>
        isAddingPhotosRef.current ? navigation.setParams({ defectId: id }) : navigation.goBack()
      }
    >
      <DefectFields file={file} />
      <SaveAndAddPhotosButton isSubmittingRef={isAddingPhotosRef} />
    </EditorScreen>
  );
}

/** A photo needs a saved defect. `isSubmittingRef` is true while this button submits the form. */
function SaveAndAddPhotosButton({
  isSubmittingRef,
}: {
  isSubmittingRef: RefObject<boolean>;
}): ReactElement {
  const { t } = useTranslation('defects');
  const { submitForm } = useFormikContext();

  async function submitForPhotos(): Promise<void> {
    isSubmittingRef.current = true;
    await submitForm();
    isSubmittingRef.current = false;
  }

  return (
    <Button
      variant="secondary"
      icon={Camera}
      label={t('saveAndAddPhotos')}
      onPress={submitForPhotos}
    />
  );
}

function DefectForm({
  file,
  defect,
}: {
  file: PropertyFile;
  defect: EntityRecord<'defect'>;
}): ReactElement {
  const { t } = useTranslation('defects');
  const session = useSession();
  const navigation = useNavigation();
  const [createReport] = useCreateReport();
  const title = useRecordLabels().getEntityLabel('defect');
  const { id, propertyId } = defect;
  const noticeAction = {
    icon: DocumentText,
    label: t('notice'),
    onPress: () => createReport({ type: 'defectNotice', propertyId, defectIds: [id] }),
  };
  return (
    <EditorScreen
      title={title}
      subtitle={formatStreetLine(file.property)}
      actions={
        <RecordMenu
          entity="defect"
          recordId={id}
          name={title}
          actions={[noticeAction]}
          onDeleted={navigation.goBack}
        />
      }
      draftKey={`defect:${id}`}
      schema={defectSchema}
      baseValues={buildFormValues('defect', defectSchema, defect)}
      onSave={(_values, changes) => updateDefect(session, id, changes)}
    >
      <DefectFields file={file} />
      <DefectPhotos defectId={id} />
      <ClosingFields />
    </EditorScreen>
  );
}
