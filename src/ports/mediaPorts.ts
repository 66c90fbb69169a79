import type { Camera } from './camera';
import type { ImageProcessor } from './imageProcessor';
import type { PhotoLibrary } from './photoLibrary';
import type { SignaturePad } from './signaturePad';
import type { ViewCapture } from './viewCapture';

/** What photos, sketches and signatures need from the device. */
export interface MediaPorts {
  camera: Camera;
  imageProcessor: ImageProcessor;
  photoLibrary: PhotoLibrary;
  SignaturePad: SignaturePad;
  ViewCapture: ViewCapture;
}
