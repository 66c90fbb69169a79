import type { MediaPorts } from '../ports/mediaPorts';
import { SignaturePad } from './SignaturePad';

export function createMediaPorts(): MediaPorts {
  return { SignaturePad };
}
