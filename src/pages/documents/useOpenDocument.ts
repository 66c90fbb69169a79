import { useNavigation } from '@react-navigation/native';
import type { DocumentEntry } from '../../services/documents/documentList';

export function isDraft(entry: DocumentEntry): boolean {
  return entry.entity !== 'document' && entry.record.status === 'draft';
}

/** Opens a draft in its editor, and any other document in the viewer. */
export function useOpenDocument(): (entry: DocumentEntry) => void {
  const navigation = useNavigation();
  return (entry) => {
    const { entity, record } = entry;
    if (entity === 'invoice' && isDraft(entry)) {
      navigation.navigate('InvoiceEditor', { propertyId: record.propertyId, invoiceId: record.id });
    } else if (entity === 'formDoc' && isDraft(entry)) {
      navigation.navigate('FormEditor', {
        propertyId: record.propertyId,
        template: record.template,
        formDocId: record.id,
      });
    } else {
      navigation.navigate('DocumentViewer', { entity, recordId: record.id });
    }
  };
}
