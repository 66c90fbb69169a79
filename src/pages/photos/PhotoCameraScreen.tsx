import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { renderPendingPhotos } from '../../services/photos/photoRendering';
import { storePhoto } from '../../services/photos/photos';
import { EditPhotoButton } from './CameraControls';
import { CameraScreen } from './CameraScreen';

/** Stays open after a photo, because a sweep often takes several. */
export function PhotoCameraScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const session = useSession();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { getValueLabel } = useRecordLabels();
  const target = useRouteParams<'PhotoCamera'>();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const lastPhoto = useRecord('photo', photoIds.at(-1));

  async function savePhoto(uri: string): Promise<void> {
    const { id } = await storePhoto(session, target, { uri, takenAt: null });
    setPhotoIds([...photoIds, id]);
    renderPendingPhotos(session).catch(showError);
  }

  function openEditor(photoId: string): void {
    navigation.dispatch(StackActions.replace('PhotoEditor', { photoId }));
  }

  return (
    <CameraScreen
      title={getValueLabel('installationKind', target.area)}
      subtitle={
        photoIds.length > 0 ? t('savedCount', { count: photoIds.length }) : t('camera.subtitle')
      }
      accessory={
        lastPhoto && <EditPhotoButton photo={lastPhoto} onPress={() => openEditor(lastPhoto.id)} />
      }
      onPhoto={savePhoto}
    />
  );
}
