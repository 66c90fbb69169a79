import type { ComponentType } from 'react';
import { camera } from '../../src/infrastructure/camera';
import { imageProcessor } from '../../src/infrastructure/imageProcessor';
import { photoLibrary } from '../../src/infrastructure/photoLibrary';
import { ViewCapture } from '../../src/infrastructure/ViewCapture';
import type { MediaPorts } from '../../src/ports/mediaPorts';
import { SignaturePad } from './SignaturePad';

/** Shown in the preview's device panel. */
export const mediaControls: ComponentType[] = [];

export function createPreviewMediaPorts(): MediaPorts {
  return { camera, imageProcessor, photoLibrary, SignaturePad, ViewCapture };
}
