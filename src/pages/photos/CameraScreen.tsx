import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, IconButton, Screen, useBusyAction, useLayout } from '../../components';
import type { Size } from '../../domain/drawing/geometry';
import { getFitScale } from '../../domain/drawing/viewport';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import type { CameraHandle } from '../../ports/photos';
import { MeasuredArea } from '../drawing/MeasuredArea';
import { DarkTheme, MediaScreen } from '../drawing/MediaScreen';
import { CameraControls } from './CameraControls';

interface CameraScreenProps {
  title: string;
  subtitle: string;
  /** Stands beside the shutter. */
  accessory?: ReactNode;
  /** `uri` is a file in the cache. */
  onPhoto(uri: string): Promise<void>;
}

/** The camera, or the reason why it cannot be used. */
export function CameraScreen(props: CameraScreenProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { links } = usePlatform();
  const { title } = props;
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
      <Viewfinder {...props} isGranted={isGranted === true} onError={() => setHasFailed(true)} />
    </DarkTheme>
  );
}

interface ViewfinderProps extends CameraScreenProps {
  isGranted: boolean;
  onError(): void;
}

function Viewfinder({
  title,
  subtitle,
  accessory,
  isGranted,
  onPhoto,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('photos');
  const { Preview } = usePlatform().camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const windowSize = useLayout();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [takePhoto, isTakingPhoto] = useBusyAction(async () => {
    if (cameraRef.current) await onPhoto(await cameraRef.current.takePhoto());
  });

  return (
    <MediaScreen
      title={title}
      subtitle={subtitle}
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
          accessory={accessory}
          canTakePhoto={isReady && !isTakingPhoto}
          onTakePhoto={takePhoto}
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
