import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState } from '../../components';
import type { DocumentReference } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { resolvePdfUri } from '../../services/documents/pdfFiles';

interface PdfPagesProps {
  reference: DocumentReference;
  /** Null until the PDF has been rendered. */
  fileKey: string | null;
  title: string;
}

type PdfState =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; error: unknown };

export function PdfPages({
  reference: { entity, recordId },
  fileKey,
  title,
}: PdfPagesProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const { PdfViewer } = session.platform;
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [state, setState] = useState<PdfState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  // `fileKey` and `isOnline` repeat an attempt that failed for lack of the file or the network.
  useEffect(() => {
    let isCurrent = true;
    resolvePdfUri(session, { entity, recordId }).then(
      (uri) => isCurrent && setState({ status: 'ready', uri }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, entity, recordId, fileKey, isOnline, attemptCount]);

  function retryLoading(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={styles.pages}>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'ready' && (
        <PdfViewer
          uri={state.uri}
          accessibilityLabel={t('viewer.pages', { title })}
          onError={(error) =>
            setState({
              status: 'failed',
              error: new AppError('pdfUnreadable', `PdfViewer failed: ${String(error)}`),
            })
          }
        />
      )}
      {state.status === 'failed' && (
        <ScrollView>
          <EmptyState
            icon={DocumentText}
            title={t('viewer.failedTitle')}
            message={describeError(state.error)}
            action={{ label: t('common:retry'), onPress: retryLoading }}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
