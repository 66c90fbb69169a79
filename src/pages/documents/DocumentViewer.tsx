import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { memo, useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  Screen,
  useActionSheet,
  useBusyAction,
} from '../../components';
import { findCancellation } from '../../database/queries/invoices';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { findDocumentRow, type DocumentRow } from '../../services/documents/documentList';
import { printDocument, shareDocument } from '../../services/documents/pdfFiles';
import { findVersionDetails, type VersionDetails } from '../../services/documents/versionState';
import { useHistoryActions } from '../office/useHistoryActions';
import { DocumentStatus } from './DocumentStatus';
import { EmailSheet } from './EmailSheet';
import { PdfPages } from './PdfPages';
import { RenameSheet } from './RenameSheet';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentSummary } from './useDocumentSummary';
import { useVersions } from './useVersions';

interface DocumentViewerProps {
  reference: DocumentReference;
  opensEmail?: boolean;
  onDeleted(): void;
}

export function DocumentViewerScreen(): ReactElement {
  const { entity, recordId, opensEmail } = useRouteParams<'DocumentViewer'>();
  const navigation = useNavigation();
  return (
    <DocumentViewer
      key={recordId}
      reference={{ entity, recordId }}
      opensEmail={opensEmail}
      onDeleted={() => navigation.goBack()}
    />
  );
}

/** It can move on to another version of `reference`, so give it a `key`. */
export const DocumentViewer = memo(function DocumentViewer(
  props: DocumentViewerProps,
): ReactElement {
  const { t } = useTranslation('documents');
  const [recordId, setRecordId] = useState(props.reference.recordId);
  const reference = { entity: props.reference.entity, recordId };
  const row = useLocalQuery(findDocumentRow, reference, useToday());
  // The buttons and the menu depend on these, and an open menu does not change.
  const cancellation = useLocalQuery(findCancellation, recordId);
  const versionDetails = useLocalQuery(findVersionDetails, recordId);
  if (row && cancellation !== undefined && versionDetails !== undefined) {
    const loaded = { reference, row, cancellation, versionDetails };
    return <LoadedViewer {...props} {...loaded} onOpenVersion={setRecordId} />;
  }
  return (
    <Screen title={t('title')} isLoading={row !== null}>
      <EmptyState
        icon={DocumentText}
        title={t('viewer.missingTitle')}
        message={t('viewer.missingMessage')}
      />
    </Screen>
  );
});

function LoadedViewer({
  row,
  cancellation,
  versionDetails,
  reference,
  opensEmail,
  onOpenVersion,
  onDeleted,
}: DocumentViewerProps & {
  row: DocumentRow;
  cancellation: EntityRecord<'invoice'> | null;
  versionDetails: VersionDetails | null;
  onOpenVersion(documentId: string): void;
}): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const chooseAction = useActionSheet();
  const { title, number } = useDocumentSummary(row);
  const [openSheet, setOpenSheet] = useState<'email' | 'rename' | null>(
    opensEmail ? 'email' : null,
  );
  const [printPdf, isPrinting] = useBusyAction(() => printDocument(session, reference));
  const [sharePdf, isSharing] = useBusyAction(() => shareDocument(session, reference));
  const recordActions = useDocumentActions(row, cancellation, {
    onRename: () => setOpenSheet('rename'),
    onDeleted,
  });
  const historyActions = useHistoryActions(reference.entity, reference.recordId);
  const shareAction = { label: t('common:share'), icon: Export, onPress: sharePdf };
  const printAction = { label: t('actions.print'), icon: Printer, onPress: printPdf };
  const emailAction = {
    label: t('actions.email'),
    icon: Sms,
    onPress: () => setOpenSheet('email'),
  };
  const versions = useVersions(row, versionDetails, onOpenVersion);
  const menuActions = [
    ...(versions.mainAction ? [printAction, emailAction] : []),
    shareAction,
    ...versions.menuActions,
    ...historyActions,
    ...recordActions,
  ];
  const closeSheet = (): void => setOpenSheet(null);
  const { propertyId } = row.record;

  return (
    <Screen
      isScrollable={false}
      title={title}
      subtitle={[number, row.address && formatStreetLine(row.address)].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={More}
          label={t('common:more')}
          onPress={() => chooseAction({ title, actions: menuActions })}
        />
      }
      footer={
        versions.mainAction ? (
          <Button {...versions.mainAction} isBusy={versions.isRenewing} />
        ) : (
          <ButtonRow>
            <Button isCompact variant="secondary" {...printAction} isBusy={isPrinting} />
            {propertyId ? (
              <Button isCompact {...emailAction} />
            ) : (
              <Button isCompact {...shareAction} isBusy={isSharing} />
            )}
          </ButtonRow>
        )
      }
    >
      <DocumentStatus row={row} versions={versions} onOpenVersion={onOpenVersion} />
      <PdfPages reference={reference} fileKey={row.record.pdfUri} title={title} />
      {propertyId && (
        <EmailSheet
          isVisible={openSheet === 'email'}
          propertyId={propertyId}
          documents={[reference]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet record={row.record} title={title} onClose={closeSheet} />
      )}
    </Screen>
  );
}
