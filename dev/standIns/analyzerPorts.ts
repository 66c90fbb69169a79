import { QrDecoder } from '../../src/infrastructure/QrDecoder';
import type { AnalyzerPorts } from '../../src/ports/analyzer';
import { analyzerFault, analyzerSample, isScannerAllowed } from './analyzer/AnalyzerControls';
import { buildTestoJson, SAMPLE_CHANNELS } from './analyzer/sampleReadings';
import { registerSimulatedApps } from './analyzer/simulatedApps';
import { createSimulatedRadio } from './analyzer/simulatedRadio';
import { SimulatedViewfinder } from './analyzer/SimulatedViewfinder';
import { clock } from './clock';

export function createPreviewAnalyzerPorts(): AnalyzerPorts {
  const getFault = analyzerFault.getValue;
  const getJson = (): string =>
    buildTestoJson('Abgas', SAMPLE_CHANNELS[analyzerSample.getValue()], clock.getNow().getTime());
  registerSimulatedApps(getFault, getJson);
  return {
    bluetooth: createSimulatedRadio({ getFault, getJson, latencyMs: 120 }),
    qrScanner: {
      requestPermission: async () => isScannerAllowed.getValue(),
      Viewfinder: SimulatedViewfinder,
      Decoder: QrDecoder,
    },
  };
}
