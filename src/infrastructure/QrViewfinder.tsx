import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../ports/analyzer';

export async function requestCameraPermission(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export function QrViewfinder({ ref, onCode, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takeStill() {
      if (!camera.current) throw new Error('takeStill was called after CameraView unmounted');
      return (await camera.current.takePictureAsync({ shutterSound: false })).uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is a display value, which can omit parts of the code.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={onError}
    />
  );
}
