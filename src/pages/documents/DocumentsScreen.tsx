import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SplitView } from '../../components';
import type { DocumentReference } from '../../domain/entities/email';
import { DocumentList } from './DocumentList';
import { DocumentViewer } from './DocumentViewer';

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <SplitView
      openScreen={(reference: DocumentReference) =>
        navigation.navigate('DocumentViewer', reference)
      }
      renderList={(selection, openItem) => (
        <DocumentList selectedId={selection?.recordId} onOpen={openItem} />
      )}
      renderDetail={(selection, closeDetail) => (
        <DocumentViewer key={selection.recordId} reference={selection} onDeleted={closeDetail} />
      )}
    />
  );
}
