import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DraftForm, Screen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { listAcceptanceForms, loadCheckedHouse } from '../../database/queries/statutoryChecks';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { recordCheck } from '../../services/statutoryChecks/recordCheck';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { buildBaseValues, buildCheckSchema, toCheckDraft } from './checkForm';
import { CheckList } from './CheckList';

export function StatutoryCheckEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'StatutoryCheckEditor'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => <CheckEditor file={file} />}
    </PropertyFileGate>
  );
}

function CheckEditor({ file }: { file: PropertyFile }): ReactElement {
  const navigation = useNavigation();
  const { propertyId, kind, appointmentId } = useRouteParams<'StatutoryCheckEditor'>();
  const today = useToday();
  const title = useRecordLabels().getValueLabel('statutoryCheckKind', kind);
  const house = useLocalQuery(loadCheckedHouse, propertyId);
  const allForms = useLocalQuery(listAcceptanceForms);
  if (!house || !allForms) return <Screen title={title} isLoading />;
  const forms = kind === 'acceptance' ? allForms : [];

  return (
    <DraftForm
      draftKey={`statutoryCheck:${kind}:${propertyId}`}
      baseValues={buildBaseValues({ propertyId, kind, date: today }, forms)}
      schema={buildCheckSchema(kind, house)}
      onSave={(values, _changes, session) =>
        recordCheck(session, toCheckDraft(values, forms), appointmentId)
      }
      onSaved={({ check, visit }) =>
        navigation.dispatch(
          StackActions.replace('StatutoryCheck', {
            propertyId,
            checkId: check.id,
            finishedAppointmentId: visit?.appointmentId ?? undefined,
          }),
        )
      }
    >
      <CheckList
        title={title}
        subtitle={formatStreetLine(file.property)}
        house={house}
        forms={forms}
      />
    </DraftForm>
  );
}
