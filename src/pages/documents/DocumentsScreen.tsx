import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SplitView } from '../../components';
import type { DocumentReference } from '../../domain/entities/email';
import type { DocumentRow } from '../../services/documents/documentList';
import { DocumentList } from './DocumentList';
import { DocumentViewer } from './DocumentViewer';
import { useDocumentSearch } from './useDocumentSearch';
import { isDraft } from './useOpenDocument';

/** The first document that is no draft, unless opening it would render or download its PDF. */
function findDefaultDocument(rows: DocumentRow[]): DocumentReference | null {
  const firstRow = rows.find((row) => !isDraft(row));
  return firstRow?.isOnDevice ? { entity: firstRow.entity, recordId: firstRow.record.id } : null;
}

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useDocumentSearch();
  return (
    <SplitView
      defaultItem={search.rows && findDefaultDocument(search.rows)}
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
