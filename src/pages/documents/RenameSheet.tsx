import type { ReactElement } from 'react';
import {
  DraftForm,
  DraftNotice,
  FormTextField,
  pickSchema,
  Sheet,
  SubmitButton,
} from '../../components';
import { storedDocument } from '../../domain/entities/document';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { renameDocument } from '../../services/documents/manageDocuments';
import type { EditedRecord } from '../../services/drafts/formDraft';

interface RenameSheetProps {
  record: EditedRecord;
  title: string;
  onClose(): void;
}

const schema = pickSchema(storedDocument.fields, ['title']);

export function RenameSheet({ record, title, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { getFieldLabel } = useRecordLabels();
  return (
    <DraftForm
      draftKey={`document:${record.id}`}
      baseValues={{ title }}
      record={record}
      schema={schema}
      onSave={(values, _changes, session) => renameDocument(session, record.id, values.title)}
      onSaved={onClose}
    >
      <Sheet isVisible title={t('actions.rename')} onClose={onClose} footer={<SubmitButton />}>
        <DraftNotice />
        <FormTextField name="title" label={getFieldLabel('document', 'title')} autoFocus />
      </Sheet>
    </DraftForm>
  );
}
