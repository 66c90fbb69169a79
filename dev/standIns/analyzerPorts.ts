import type { ComponentType } from 'react';
import { cropImage } from '../../src/infrastructure/cropImage';
import type { AnalyzerPorts } from '../../src/ports/analyzerPorts';
import {
  AnalyzerControls,
  analyzerFault,
  analyzerSample,
  isScannerAllowed,
} from './analyzer/AnalyzerControls';
import { buildTestoJson, SAMPLE_CHANNELS } from './analyzer/sampleReadings';
import { registerSimulatedApps } from './analyzer/simulatedApps';
import { createSimulatedRadio } from './analyzer/simulatedRadio';
import { SimulatedViewfinder } from './analyzer/SimulatedViewfinder';

/** Shown in the preview's simulator panel. */
export const analyzerControls: ComponentType[] = [AnalyzerControls];

export function createPreviewAnalyzerPorts(): AnalyzerPorts {
  const getFault = analyzerFault.getValue;
  const getJson = (): string => buildTestoJson('Abgas', SAMPLE_CHANNELS[analyzerSample.getValue()]);
  registerSimulatedApps(getFault, getJson);
  return {
    bluetooth: createSimulatedRadio({ getFault, getJson, latencyMs: 120 }),
    qrScanner: {
      requestPermission: async () => isScannerAllowed.getValue(),
      Viewfinder: SimulatedViewfinder,
      cropImage,
    },
  };
}
