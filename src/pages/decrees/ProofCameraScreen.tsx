import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { renderProofPhoto } from '../../services/decrees/outsideProofs';
import { CameraScreen } from '../photos/CameraScreen';

/** Takes one photo and returns it to the Formblatt's editor. */
export function ProofCameraScreen(): ReactElement {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const session = useSession();
  const { propertyId } = useRouteParams<'ProofCamera'>();

  async function returnPhoto(uri: string): Promise<void> {
    const takenPhotoUri = await renderProofPhoto(session, uri);
    navigation.dispatch(StackActions.popTo('OutsideProofEditor', { propertyId, takenPhotoUri }));
  }

  return (
    <CameraScreen title={t('proof.title')} subtitle={t('proof.cameraHint')} onPhoto={returnPhoto} />
  );
}
