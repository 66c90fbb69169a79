import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../ports/photos';
import { requestCameraPermission } from './QrViewfinder';

const JPEG_QUALITY = 0.85;

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after CameraView unmounted');
      return (await viewRef.current.takePictureAsync({ quality: JPEG_QUALITY })).uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: requestCameraPermission,
  Preview: CameraPreview,
};
