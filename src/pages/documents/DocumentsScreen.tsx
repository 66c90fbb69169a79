import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SplitView } from '../../components';
import type { DocumentReference } from '../../domain/entities/email';
import { DocumentList } from './DocumentList';
import { DocumentViewer } from './DocumentViewer';
import { useDocumentSearch } from './useDocumentSearch';

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useDocumentSearch();
  // Opening any other document would render or download its PDF.
  const storedRow = search.rows && (search.rows.find((row) => row.isOnDevice) ?? null);
  return (
    <SplitView
      defaultItem={storedRow && { entity: storedRow.entity, recordId: storedRow.record.id }}
      openScreen={(reference: DocumentReference) =>
        navigation.navigate('DocumentViewer', reference)
      }
      renderList={(selection, openItem) => (
        <DocumentList search={search} selectedId={selection?.recordId} onOpen={openItem} />
      )}
      renderDetail={(selection, closeDetail) => (
        <DocumentViewer key={selection.recordId} reference={selection} onDeleted={closeDetail} />
      )}
    />
  );
}
