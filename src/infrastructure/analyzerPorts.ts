import type { AnalyzerPorts } from '../ports/analyzerPorts';
import { createBluetoothRadio } from './bluetoothRadio';
import { cropPicture } from './cropPicture';
import { QrViewfinder, requestCameraPermission } from './QrViewfinder';

export function createAnalyzerPorts(): AnalyzerPorts {
  return {
    bluetooth: createBluetoothRadio(),
    qrScanner: {
      requestPermission: requestCameraPermission,
      Viewfinder: QrViewfinder,
      cropPicture,
    },
  };
}
