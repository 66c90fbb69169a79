import type { ReactElement } from 'react';
import type { ObservableValue } from '../../src/concurrency/observableValue';
import { usePreviewState } from './previewState';

interface StateCheckboxProps {
  label: string;
  state: ObservableValue<boolean>;
}

export function StateCheckbox({ label, state }: StateCheckboxProps): ReactElement {
  const isChecked = usePreviewState(state);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => state.setValue(event.target.checked)}
      />
      {label}
    </label>
  );
}
