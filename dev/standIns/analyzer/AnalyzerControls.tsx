import type { ReactElement } from 'react';
import type { ObservableValue } from '../../../src/concurrency/observableValue';
import { createStoredState, usePreviewState } from '../../shell/previewState';
import { StateCheckbox } from '../../shell/StateCheckbox';
import { SAMPLE_CHANNELS } from './sampleReadings';
import { ANALYZER_FAULTS, type AnalyzerFault } from './simulatedRadio';

type SampleName = keyof typeof SAMPLE_CHANNELS;

export const analyzerFault = createStoredState<AnalyzerFault>('analyzerFault', 'None');
export const analyzerSample = createStoredState<SampleName>(
  'analyzerSample',
  'Gas boiler, within limits',
);
export const isScannerAllowed = createStoredState('isScannerAllowed', true);

export function AnalyzerControls(): ReactElement {
  const sampleNames = Object.keys(SAMPLE_CHANNELS) as SampleName[];
  return (
    <>
      <StateSelect label="Analyzer reading" state={analyzerSample} options={sampleNames} />
      <StateSelect label="Analyzer fault" state={analyzerFault} options={ANALYZER_FAULTS} />
      <StateCheckbox label="Allow scanning QR codes" state={isScannerAllowed} />
    </>
  );
}

interface StateSelectProps<Value> {
  label: string;
  state: ObservableValue<Value>;
  options: readonly Value[];
}

function StateSelect<Value extends string>({
  label,
  state,
  options,
}: StateSelectProps<Value>): ReactElement {
  const value = usePreviewState(state);
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => state.setValue(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
