import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Screen,
  useBusyAction,
  useLayout,
  useToast,
} from '../../components';
import type { Size } from '../../domain/drawing/geometry';
import { getFitScale } from '../../domain/drawing/viewport';
import { usePlatform } from '../../hooks/usePlatform';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import type { CameraHandle } from '../../ports/photos';
import { renderPendingPhotos } from '../../services/photos/photoRendering';
import { storePhoto, type PhotoTarget } from '../../services/photos/photos';
import { MeasuredArea } from '../drawing/MeasuredArea';
import { DarkTheme, MediaScreen } from '../drawing/MediaScreen';
import { CameraControls } from './CameraControls';

export function PhotoCameraScreen(): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { links } = useSession().platform;
  const target = useRouteParams<'PhotoCamera'>();
  const title = useRecordLabels().getValueLabel('installationKind', target.area);
  const isGranted = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CameraSlash}
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: () => links.openAppSettings() }}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CameraSlash}
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
        />
      </Screen>
    );
  }
  return (
    <DarkTheme>
      <PhotoCamera
        title={title}
        target={target}
        isGranted={isGranted === true}
        onError={() => setHasFailed(true)}
      />
    </DarkTheme>
  );
}

interface PhotoCameraProps {
  title: string;
  target: PhotoTarget;
  isGranted: boolean;
  onError(): void;
}

/** Stays open after a photo, because a sweep often takes several. */
function PhotoCamera({ title, target, isGranted, onError }: PhotoCameraProps): ReactElement {
  const { t } = useTranslation('photos');
  const session = useSession();
  const { Preview } = session.platform.camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const windowSize = useLayout();
  const { showError } = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const lastPhoto = useRecord('photo', photoIds.at(-1));

  const [takePhoto, isTakingPhoto] = useBusyAction(async () => {
    if (!cameraRef.current) return;
    const uri = await cameraRef.current.takePhoto();
    const { id } = await storePhoto(session, target, { uri, takenAt: null });
    setPhotoIds([...photoIds, id]);
    renderPendingPhotos(session).catch(showError);
  });

  return (
    <MediaScreen
      title={title}
      subtitle={
        photoIds.length > 0 ? t('savedCount', { count: photoIds.length }) : t('camera.subtitle')
      }
      actions={
        <IconButton
          icon={Flash}
          variant="neutral"
          label={t('camera.torch')}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      controls={
        <CameraControls
          lastPhoto={lastPhoto}
          canTakePhoto={isReady && !isTakingPhoto}
          onTakePhoto={takePhoto}
          onEditPhoto={(photoId) =>
            navigation.dispatch(StackActions.replace('PhotoEditor', { photoId }))
          }
          onDone={navigation.goBack}
        />
      }
    >
      <MeasuredArea>
        {(areaSize) => (
          <View style={getPreviewSize(areaSize, windowSize)}>
            {isGranted && isFocused && (
              <Preview
                ref={cameraRef}
                isTorchOn={isTorchOn}
                onReady={() => setIsReady(true)}
                onError={onError}
              />
            )}
          </View>
        )}
      </MeasuredArea>
    </MediaScreen>
  );
}

/** The sensor's 4:3 in the device's orientation, so that the preview shows the whole photo. */
function getPreviewSize(areaSize: Size, windowSize: Size): Size {
  const ratio =
    windowSize.width > windowSize.height ? { width: 4, height: 3 } : { width: 3, height: 4 };
  const scale = getFitScale({ surfaceSize: areaSize, canvasSize: ratio });
  return { width: ratio.width * scale, height: ratio.height * scale };
}

/** Asks once, and checks again on return from the system settings. Undefined until answered. */
function useCameraPermission(): boolean | undefined {
  const { appLifecycle, camera } = usePlatform();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const markDenied = (): void => setIsGranted(false);
    camera.requestPermission().then(setIsGranted, markDenied);
    // Asking here would loop, because Android's prompt itself sends the app to the background.
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) camera.hasPermission().then(setIsGranted, markDenied);
    });
  }, [appLifecycle, camera]);

  return isGranted;
}
