import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, FormTextField, pickSchema, Sheet, SubmitButton, useForm } from '../../components';
import { storedDocument } from '../../domain/entities/document';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { renameDocument } from '../../services/documents/manageDocuments';

interface RenameSheetProps {
  documentId: string;
  title: string;
  onClose(): void;
}

const schema = pickSchema(storedDocument.fields, ['title']);

export function RenameSheet({ documentId, title, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { getFieldLabel } = useRecordLabels();
  const session = useSession();
  const form = useForm({
    initialValues: { title },
    schema,
    async onSubmit(values) {
      await renameDocument(session, documentId, values.title);
      onClose();
    },
  });
  return (
    <Form form={form}>
      <Sheet isVisible title={t('actions.rename')} onClose={onClose} footer={<SubmitButton />}>
        <FormTextField name="title" label={getFieldLabel('document', 'title')} autoFocus />
      </Sheet>
    </Form>
  );
}
