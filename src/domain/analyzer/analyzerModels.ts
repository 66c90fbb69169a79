import type { AnalyzerModel } from '../settings/settings';

type SupportedAnalyzer = Exclude<AnalyzerModel, 'none'>;

export type AnalyzerDescription = { name: string } & (
  { channel: 'bluetooth' } | { channel: 'app'; urlScheme: string }
);

export const ANALYZERS: Record<SupportedAnalyzer, AnalyzerDescription> = {
  a: { name: 'testo 300', channel: 'bluetooth' },
  b: { name: 'testo 320 / 330 (Combustion App)', channel: 'app', urlScheme: 'testot330' },
  c: { name: 'testo 330i App', channel: 'app', urlScheme: 'testot330i' },
  d: { name: 'testo Smart App', channel: 'app', urlScheme: 'testosmartprobes' },
};
