import type { ComponentType } from 'react';
import type { MediaPorts } from '../../src/ports/mediaPorts';
import { SignaturePad } from './SignaturePad';

/** Shown in the preview's device panel. */
export const mediaControls: ComponentType[] = [];

export function createPreviewMediaPorts(): MediaPorts {
  return { SignaturePad };
}
