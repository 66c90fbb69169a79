import type { ReactElement } from 'react';
import { usePreviewState, type PreviewState } from './previewState';

interface StateCheckboxProps {
  label: string;
  state: PreviewState<boolean>;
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
