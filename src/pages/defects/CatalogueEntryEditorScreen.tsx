import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorDeleteButton,
  EditorScreen,
  FormChoiceField,
  FormSection,
  FormTextField,
  pickSchema,
  Screen,
  useFieldProps,
} from '../../components';
import { catalogueEntry } from '../../domain/entities/catalogueEntry';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createCatalogueEntry,
  deleteCatalogueEntry,
  updateCatalogueEntry,
} from '../../services/defects/defectCatalogue';

const schema = pickSchema(catalogueEntry.fields, ['text', 'area', 'severity']);

export function CatalogueEntryEditorScreen(): ReactElement {
  const { t } = useTranslation('defects');
  const { getEntityLabel, getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('catalogueEntry');
  const { entryId } = useRouteParams<'CatalogueEntryEditor'>();
  const session = useSession();
  const entry = useRecord('catalogueEntry', entryId);
  const title = getEntityLabel('catalogueEntry');

  if (entry === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        entry && (
          <EditorDeleteButton
            question={t('ownCatalogue.deleteTitle')}
            consequence={t('ownCatalogue.hint')}
            onDelete={() => deleteCatalogueEntry(session, entry.id)}
          />
        )
      }
      draftKey={`catalogueEntry:${entryId ?? 'new'}`}
      schema={schema}
      baseValues={buildFormValues('catalogueEntry', schema, entry ?? { severity: 'major' })}
      record={entry}
      onSave={(values, changes, formSession) =>
        entry
          ? updateCatalogueEntry(formSession, entry.id, changes)
          : createCatalogueEntry(formSession, values)
      }
    >
      <FormSection hint={entry ? t('ownCatalogue.hint') : undefined}>
        <FormTextField {...getFieldProps('text')} isMultiline />
        <FormChoiceField {...getFieldProps('area')} options={getOptions('defectArea')} />
        <FormChoiceField {...getFieldProps('severity')} options={getOptions('defectSeverity')} />
      </FormSection>
    </EditorScreen>
  );
}
