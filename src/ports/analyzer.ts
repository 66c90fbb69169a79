import type { ComponentType, Ref } from 'react';
import type { QrAttempt } from '../domain/analyzer/qrAttempts';
import type { Unsubscribe } from './subscription';

export interface BluetoothDevice {
  id: string;
  name: string;
}

export type BluetoothAccess = 'granted' | 'poweredOff' | 'denied' | 'unsupported';

/** Has no write operation: writing to a testo 300 would start or stop its measurement. */
export interface BluetoothRadio {
  /** Asks for the permissions if they are undecided. */
  requestAccess(): Promise<BluetoothAccess>;
  /** Reports named devices, possibly more than once each. */
  scanDevices(onDevice: (device: BluetoothDevice) => void, onError: () => void): Unsubscribe;
  /** Connects and discovers the device's services. */
  connectDevice(deviceId: string, mtu: number): Promise<void>;
  readCharacteristic(deviceId: string, serviceUuid: string, uuid: string): Promise<Uint8Array>;
  /** Also cancels a pending connection. Never rejects. */
  disconnectDevice(deviceId: string): Promise<void>;
}

export interface ViewfinderHandle {
  /** Returns the image's URI. */
  takeStill(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** Called repeatedly. A binary code arrives garbled on Android, and may not arrive on iOS. */
  onCode(text: string): void;
  onError(): void;
}

export interface QrDecoderHandle {
  /** Returns the bytes of the code in the image's central square, or null if it finds none. */
  findCode(uri: string, attempt: QrAttempt): Promise<Uint8Array | null>;
}

export interface QrDecoderProps {
  ref: Ref<QrDecoderHandle>;
}

export interface QrScanner {
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Invisible. It decodes stills without blocking the JavaScript thread. */
  Decoder: ComponentType<QrDecoderProps>;
}

/** What reading a flue-gas analyzer needs from the device. */
export interface AnalyzerPorts {
  bluetooth: BluetoothRadio;
  qrScanner: QrScanner;
}
