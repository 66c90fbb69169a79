import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  buildFormValues,
  EditorScreen,
  FormNumberField,
  FormSection,
  FormTextField,
  pickSchema,
  useFieldProps,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { unit as unitEntity } from '../../domain/entities/unit';
import { incrementLabel } from '../../domain/text/numberedLabel';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { createUnits, updateUnit } from '../../services/property/units';
import { ContactsSection } from '../contacts/ContactsSection';
import { DeletedRecordScreen, PropertyFileGate } from './PropertyFileGate';
import { RecordMenu } from './RecordMenu';

const MAX_SERIES_LENGTH = 200;

const unitSchema = pickSchema(unitEntity.fields, ['label', 'floor', 'notes']);
const seriesSchema = unitSchema.shape({
  count: yup.number().integer().min(1).max(MAX_SERIES_LENGTH).required(),
});

export function UnitEditorScreen(): ReactElement {
  const { propertyId, unitId } = useRouteParams<'UnitEditor'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => {
        if (!unitId) return <NewUnitForm file={file} />;
        const unit = file.units.find(({ id }) => id === unitId);
        return unit ? <UnitForm file={file} unit={unit} /> : <DeletedRecordScreen />;
      }}
    </PropertyFileGate>
  );
}

function NewUnitForm({ file: { property, units } }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('property');
  const session = useSession();
  const lastUnit = units.at(-1);
  const label = lastUnit ? (incrementLabel(lastUnit.label, 1) ?? '') : t('units.firstLabel');
  return (
    <EditorScreen
      title={t('units.newTitle')}
      subtitle={formatStreetLine(property)}
      draftKey={`unit:new:${property.id}`}
      schema={seriesSchema}
      baseValues={{ ...buildFormValues('unit', unitSchema, { label }), count: 1 }}
      onSave={({ count, ...values }) =>
        createUnits(session, { ...values, propertyId: property.id }, count)
      }
    >
      <UnitFields isNew />
    </EditorScreen>
  );
}

function UnitForm({
  file,
  unit,
}: {
  file: PropertyFile;
  unit: EntityRecord<'unit'>;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <EditorScreen
      title={unit.label}
      subtitle={formatStreetLine(file.property)}
      actions={
        <RecordMenu
          entity="unit"
          recordId={unit.id}
          name={unit.label}
          onDeleted={navigation.goBack}
        />
      }
      draftKey={`unit:${unit.id}`}
      schema={unitSchema}
      baseValues={buildFormValues('unit', unitSchema, unit)}
      record={unit}
      onSave={(_values, changes, session) => updateUnit(session, unit.id, changes)}
    >
      <UnitFields />
      <ContactsSection file={file} unitId={unit.id} />
    </EditorScreen>
  );
}

function UnitFields({ isNew }: { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('property');
  const getProps = useFieldProps('unit');
  return (
    <FormSection>
      <FormTextField {...getProps('label')} />
      <FormTextField {...getProps('floor')} />
      {isNew && (
        <FormNumberField
          name="count"
          label={t('units.count')}
          hint={t('units.countHint')}
          keyboardType="number-pad"
        />
      )}
      <FormTextField {...getProps('notes')} isMultiline />
    </FormSection>
  );
}
