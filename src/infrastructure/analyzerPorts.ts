import type { AnalyzerPorts } from '../ports/analyzerPorts';
import { createBluetoothRadio } from './bluetoothRadio';
import { cropImage } from './cropImage';
import { QrViewfinder, requestCameraPermission } from './QrViewfinder';

export function createAnalyzerPorts(): AnalyzerPorts {
  return {
    bluetooth: createBluetoothRadio(),
    qrScanner: {
      requestPermission: requestCameraPermission,
      Viewfinder: QrViewfinder,
      cropImage,
    },
  };
}
