import { useCallback, type ReactElement } from 'react';
import { Screen } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { DarkTheme, MediaScreen } from '../drawing/MediaScreen';
import { measureImage, useLoadedImage } from '../photos/useLoadedImage';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { DeletedRecordScreen } from '../property/PropertyFileGate';

export function ProofPhotoScreen(): ReactElement {
  const proof = useRecord('outsideProof', useRouteParams<'ProofPhoto'>().proofId);
  if (proof === undefined) return <Screen title="" isLoading />;
  if (!proof?.photoUri) return <DeletedRecordScreen />;
  return (
    <DarkTheme>
      <ProofPhoto proof={proof} fileKey={proof.photoUri} />
    </DarkTheme>
  );
}

interface ProofPhotoProps {
  proof: EntityRecord<'outsideProof'>;
  fileKey: string;
}

function ProofPhoto({ proof: { id: recordId, date }, fileKey }: ProofPhotoProps): ReactElement {
  const { t } = useTranslation('decrees');
  const { files } = useSession();
  const { formatDate } = useFormat();
  const loadImage = useCallback(
    () => files.resolveUri({ entity: 'outsideProof', recordId, fileKey }).then(measureImage),
    [files, recordId, fileKey],
  );
  return (
    <MediaScreen title={t('proof.title')} subtitle={formatDate(date)} controls={null}>
      <ZoomablePhoto {...useLoadedImage(fileKey, loadImage)} />
    </MediaScreen>
  );
}
