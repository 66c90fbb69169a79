import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildFormValues,
  EditorScreen,
  FormChoiceField,
  FormSection,
  FormTextField,
  IconButton,
  pickSchema,
  Screen,
  useAction,
  useConfirmDeletion,
  useFieldProps,
} from '../../components';
import { catalogueEntry } from '../../domain/entities/catalogueEntry';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import {
  createCatalogueEntry,
  deleteCatalogueEntry,
  updateCatalogueEntry,
} from '../../services/defects/defectCatalogue';

const schema = pickSchema(catalogueEntry.fields, ['text', 'area', 'severity']);

export function CatalogueEntryEditorScreen(): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const { getEntityLabel, getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('catalogueEntry');
  const { entryId } = useRouteParams<'CatalogueEntryEditor'>();
  const session = useSession();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const entry = useRecord('catalogueEntry', entryId);
  const title = getEntityLabel('catalogueEntry');

  const requestDeletion = useAction(async (id: string) => {
    const texts = { title: t('ownCatalogue.deleteTitle'), message: t('ownCatalogue.hint') };
    if (!(await confirmDeletion(texts))) return;
    await deleteCatalogueEntry(session, id);
    navigation.goBack();
  });

  if (entry === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        entry && (
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => requestDeletion(entry.id)}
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
