import type { MediaPorts } from '../ports/mediaPorts';
import { camera } from './camera';
import { imageProcessor } from './imageProcessor';
import { photoLibrary } from './photoLibrary';
import { SignaturePad } from './SignaturePad';
import { ViewCapture } from './ViewCapture';

export function createMediaPorts(): MediaPorts {
  return { camera, imageProcessor, photoLibrary, SignaturePad, ViewCapture };
}
