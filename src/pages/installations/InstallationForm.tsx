import type { ReactElement } from 'react';
import { buildFormValues, EditorScreen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { InstallationKind } from '../../domain/entities/installation';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { createInstallation, updateInstallation } from '../../services/installations/installations';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { InstallationFields } from './InstallationFields';
import { fireplaceSchema, installationSchema } from './installationSchema';
import { useInstallationText } from './useInstallationText';

interface InstallationFormProps {
  propertyId: string;
  /** Undefined for a new installation of `kind`. */
  installationId?: string;
  kind?: InstallationKind;
  /** Defaults to going back. */
  onSaved?(installation: EntityRecord<'installation'>): void;
  onBack?(): void;
}

export function InstallationForm(props: InstallationFormProps): ReactElement {
  return (
    <PropertyFileGate propertyId={props.propertyId}>
      {(file) => <LoadedInstallationForm {...props} file={file} />}
    </PropertyFileGate>
  );
}

function LoadedInstallationForm({
  file,
  propertyId,
  installationId,
  kind: newKind = 'fireplace',
  ...callbacks
}: InstallationFormProps & { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('installations');
  const { getName } = useInstallationText();
  const installation = file.installations.find(({ id }) => id === installationId);
  if (installationId && !installation) return <DeletedRecordScreen />;

  const kind = installation?.kind ?? newKind;
  return (
    <EditorScreen
      {...callbacks}
      title={installation ? getName(installation) : t(`newTitle.${kind}`)}
      subtitle={formatStreetLine(file.property)}
      draftKey={`installation:${installationId ?? `new:${kind}:${propertyId}`}`}
      schema={kind === 'fireplace' ? fireplaceSchema : installationSchema}
      baseValues={buildFormValues('installation', installationSchema, installation)}
      record={installation}
      onSave={(values, changes, session) =>
        installation
          ? updateInstallation(session, installation, changes)
          : createInstallation(session, { ...values, propertyId, kind })
      }
    >
      <InstallationFields file={file} kind={kind} isNew={!installation} />
    </EditorScreen>
  );
}
