import type { ReactElement } from 'react';
import { Button, OptionRow, ProgressBar, Sheet, Stack } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { ANALYZER_OPTIONS } from './analyzerOptions';
import { BusyRow } from './BusyRow';
import { ImportFailurePanel } from './ImportFailurePanel';
import { PairingPanel } from './PairingPanel';
import { ReadingList } from './ReadingList';
import { ScannerPanel } from './ScannerPanel';
import type { AnalyzerImport } from './useAnalyzerImport';

const TITLE_KEYS = {
  choosingModel: 'import.chooseModel',
  pairing: 'pairing.title',
  scanning: 'qr.scan',
  waiting: 'import.start',
  choosingReading: 'import.chooseReading',
  failed: 'import.failed',
} as const;

/** One sheet serves every step, because iOS cannot open a modal while another one closes. */
export function ImportSheet({
  analyzerImport,
}: {
  analyzerImport: AnalyzerImport;
}): ReactElement | null {
  const { t } = useTranslation(['analyzer', 'common']);
  const { step, importFromAnalyzer, importCode, acceptReading, openPairing, closeSheet } =
    analyzerImport;
  if (!step) return null;

  return (
    <Sheet isVisible title={t(TITLE_KEYS[step.kind])} onClose={closeSheet}>
      {step.kind === 'choosingModel' && (
        <Stack gap="sm">
          {ANALYZER_OPTIONS.map(({ value, label }) => (
            <OptionRow
              key={value}
              role="button"
              label={label}
              onPress={() => importFromAnalyzer({ analyzerModel: value })}
            />
          ))}
        </Stack>
      )}
      {step.kind === 'pairing' && (
        <PairingPanel onPair={(pairedAnalyzer) => importFromAnalyzer({ pairedAnalyzer })} />
      )}
      {step.kind === 'scanning' && <ScannerPanel onCodeText={importCode} />}
      {step.kind === 'waiting' && (
        <Stack gap="lg">
          <BusyRow
            label={t(step.analyzer.channel === 'app' ? 'import.waitingForApp' : 'import.reading', {
              name: step.analyzer.name,
            })}
          />
          {step.analyzer.channel === 'bluetooth' && (
            <ProgressBar progress={step.progress} label={t('import.start')} />
          )}
          <Button variant="secondary" label={t('common:cancel')} onPress={closeSheet} />
        </Stack>
      )}
      {step.kind === 'choosingReading' && (
        <ReadingList
          readings={step.readings}
          onChoose={(reading) => acceptReading(reading, step.source)}
        />
      )}
      {step.kind === 'failed' && (
        <ImportFailurePanel failure={step} onPair={openPairing} onClose={closeSheet} />
      )}
    </Sheet>
  );
}
