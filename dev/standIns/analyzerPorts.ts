import type { ComponentType } from 'react';
import type { AnalyzerPorts } from '../../src/ports/analyzerPorts';

/** Shown in the preview's device panel. */
export const analyzerControls: ComponentType[] = [];

export function createPreviewAnalyzerPorts(): AnalyzerPorts {
  return {};
}
