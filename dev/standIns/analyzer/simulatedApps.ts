import { encode as encodeBase64 } from 'js-base64';
import { ANALYZERS } from '../../../src/domain/analyzer/analyzerModels';
import { deliverIncomingUrl, registerPreviewApp } from '../links';
import type { AnalyzerFault } from './simulatedRadio';

const RESPONSE_DELAY_MS = 600;

const FAULTY_RESPONSES: Partial<Record<AnalyzerFault, string>> = {
  'Bluetooth off': '{"errors":[{"errorcode":1}]}',
  'Out of reach': '{"errors":[{"errorcode":1}]}',
  'Link lost': '{"errors":[{"errorcode":1}]}',
  'No measurement': '{"errors":[{"errorcode":2}]}',
  'Damaged data': '{"channels":[',
};

/** Installs testo's three apps, each of which answers a hand-off by itself. */
export function registerSimulatedApps(getFault: () => AnalyzerFault, getJson: () => string): void {
  function respondToHandOff(url: string): void {
    if (getFault() === 'No answer') return;
    const bundleId = new URL(url).searchParams.get('bundleid');
    const payload = encodeBase64(FAULTY_RESPONSES[getFault()] ?? getJson())
      .replaceAll('+', '-')
      .replaceAll('/', '_')
      .replaceAll('=', ',');
    const responseUrl = `testoapp+${bundleId}://data?json=${payload}`;
    setTimeout(() => deliverIncomingUrl(responseUrl), RESPONSE_DELAY_MS);
  }

  for (const analyzer of Object.values(ANALYZERS)) {
    if (analyzer.channel === 'app') registerPreviewApp(analyzer.urlScheme, respondToHandOff);
  }
}
