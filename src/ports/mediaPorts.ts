import type { SignaturePad } from './signaturePad';

/** What photos, sketches and signatures need from the device. */
export interface MediaPorts {
  SignaturePad: SignaturePad;
}
