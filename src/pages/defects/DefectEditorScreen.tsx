import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { buildFormValues, EditorScreen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { proposeDeadline } from '../../domain/defects/deadline';
import type { DefectSeverity } from '../../domain/entities/defect';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { createDefect, updateDefect } from '../../services/defects/defects';
import { useCreateReport } from '../documents/useCreateReport';
import { DefectPhotos } from '../photos/DefectPhotos';
import { RecordGate } from '../property/RecordGate';
import { DefectMenu, SaveAndAddPhotosButton } from './DefectActions';
import { ClosingFields, DefectFields } from './DefectFields';
import { defectSchema } from './defectSchema';
import { DefectStageRow } from './DefectStage';
import { useDefectMatter } from './useDefectMatter';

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

function DefectForm({
  file,
  defect,
}: {
  file: PropertyFile;
  defect: EntityRecord<'defect'>;
}): ReactElement {
  const navigation = useNavigation();
  const [createReport] = useCreateReport();
  const isCreatingNoticeRef = useRef(false);
  const [noticeCount, setNoticeCount] = useState(0);
  const title = useRecordLabels().getEntityLabel('defect');
  const matter = useDefectMatter(defect);
  const { id, propertyId } = defect;

  async function openNotice(): Promise<void> {
    await createReport({ type: 'defectNotice', propertyId, defectIds: [id] });
    // Mounts the form again, so that later changes are measured from the saved values.
    setNoticeCount((count) => count + 1);
  }

  return (
    <EditorScreen
      key={noticeCount}
      title={title}
      subtitle={formatStreetLine(file.property)}
      actions={<DefectMenu defectId={id} name={title} isSubmittingRef={isCreatingNoticeRef} />}
      draftKey={`defect:${id}`}
      schema={defectSchema}
      baseValues={buildFormValues('defect', defectSchema, defect)}
      record={defect}
      onSave={(_values, changes, session) => updateDefect(session, id, changes)}
      onSaved={() => (isCreatingNoticeRef.current ? void openNotice() : navigation.goBack())}
    >
      <DefectFields file={file} />
      <DefectPhotos defectId={id} />
      {matter && <DefectStageRow matter={matter} />}
      <ClosingFields />
    </EditorScreen>
  );
}
