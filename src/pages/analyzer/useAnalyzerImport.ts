import { useEffect, useRef, useState } from 'react';
import { ANALYZERS, type AnalyzerDescription } from '../../domain/analyzer/analyzerModels';
import type { AnalyzerReading } from '../../domain/analyzer/analyzerReading';
import { readAnalyzerText } from '../../domain/analyzer/readAnalyzerData';
import type { MeasurementSource } from '../../domain/entities/measurement';
import { AppError } from '../../domain/errors/appError';
import type { Settings } from '../../domain/settings/settings';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import { importFromApp } from '../../services/analyzer/appImport';
import { importOverBluetooth } from '../../services/analyzer/bluetoothImport';
import { importFromFile } from '../../services/analyzer/fileImport';

export interface ImportFailure {
  kind: 'failed';
  error: unknown;
  retryImport(): unknown;
  /** The content of a QR code that holds no reading. */
  codeText?: string;
}

export type ImportStep =
  | { kind: 'choosingModel' | 'pairing' | 'scanning' }
  | { kind: 'waiting'; analyzer: AnalyzerDescription; progress: number }
  | { kind: 'choosingReading'; readings: AnalyzerReading[]; source: MeasurementSource }
  | ImportFailure;

export interface AnalyzerImport {
  /** What the import sheet shows; null while it is closed. */
  step: ImportStep | null;
  /** Stores `settingChanges` first, so that choosing a model or pairing leads on to the import. */
  importFromAnalyzer(settingChanges?: Partial<Settings>): Promise<void>;
  importFile(): Promise<void>;
  importCode(codeText: string): Promise<void>;
  openScanner(): Promise<void>;
  openPairing(): void;
  acceptReading(reading: AnalyzerReading, source: MeasurementSource): void;
  /** Also cancels a running import. */
  closeSheet(): void;
}

export function useAnalyzerImport(onReading: AnalyzerImport['acceptReading']): AnalyzerImport {
  const platform = usePlatform();
  const [settings, changeSettings] = useSettings();
  const [step, setStep] = useState<ImportStep | null>(null);
  const runningImport = useRef<AbortController>(null);
  useEffect(() => () => runningImport.current?.abort(), []);

  function closeSheet(): void {
    runningImport.current?.abort();
    setStep(null);
  }

  function acceptReading(reading: AnalyzerReading, source: MeasurementSource): void {
    closeSheet();
    platform.haptics.playSuccess();
    onReading(reading, source);
  }

  async function runImport(
    source: MeasurementSource,
    failure: Pick<ImportFailure, 'retryImport' | 'codeText'>,
    loadReadings: (signal: AbortSignal) => Promise<AnalyzerReading[]>,
  ): Promise<void> {
    runningImport.current?.abort();
    runningImport.current = new AbortController();
    const { signal } = runningImport.current;
    try {
      const readings = await loadReadings(signal);
      if (signal.aborted) return;
      if (readings.length > 1) setStep({ kind: 'choosingReading', readings, source });
      else if (readings[0]) acceptReading(readings[0], source);
    } catch (error) {
      if (!signal.aborted) setStep({ kind: 'failed', error, ...failure });
    }
  }

  async function importFromAnalyzer(settingChanges?: Partial<Settings>): Promise<void> {
    if (settingChanges) changeSettings(settingChanges);
    const { analyzerModel, pairedAnalyzer } = { ...settings, ...settingChanges };
    if (analyzerModel === 'none') return setStep({ kind: 'choosingModel' });

    const analyzer = ANALYZERS[analyzerModel];
    const onProgress = (progress: number): void =>
      setStep((current) => (current?.kind === 'waiting' ? { ...current, progress } : current));
    setStep({ kind: 'waiting', analyzer, progress: 0 });
    await runImport(
      'device',
      { retryImport: () => importFromAnalyzer(settingChanges) },
      (signal) =>
        analyzer.channel === 'app'
          ? importFromApp(platform, analyzer.urlScheme, signal)
          : importOverBluetooth(platform.analyzer.bluetooth, pairedAnalyzer, {
              signal,
              onProgress,
            }),
    );
  }

  function importFile(): Promise<void> {
    return runImport('device', { retryImport: importFile }, () => importFromFile(platform));
  }

  function importCode(codeText: string): Promise<void> {
    return runImport('qr', { retryImport: openScanner, codeText }, async () =>
      readAnalyzerText(codeText),
    );
  }

  async function openScanner(): Promise<void> {
    if (await platform.analyzer.qrScanner.requestPermission()) return setStep({ kind: 'scanning' });
    const error = new AppError('qrCameraDenied', 'the camera permission is denied');
    setStep({ kind: 'failed', error, retryImport: openScanner });
  }

  return {
    step,
    importFromAnalyzer,
    importFile,
    importCode,
    openScanner,
    openPairing: () => setStep({ kind: 'pairing' }),
    acceptReading,
    closeSheet,
  };
}
