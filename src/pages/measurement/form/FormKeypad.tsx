import type { ReactElement } from 'react';
import type { FieldGroup } from '../../../domain/measurement/formLayout';
import { enterText, type MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import type { QuantityName } from '../../../domain/measurement/quantities';
import { applyKey } from './applyKey';
import { Keypad } from './Keypad';
import type { KeypadKey } from './keypadLayout';
import type { FieldFocus } from './useFieldFocus';

interface FormKeypadProps {
  groups: FieldGroup[];
  activeName: QuantityName;
  focus: FieldFocus;
  onUpdate(update: (entry: MeasurementEntry) => MeasurementEntry): void;
}

/** Connects the keypad to the form's fields. */
export function FormKeypad({ groups, activeName, focus, onUpdate }: FormKeypadProps): ReactElement {
  const names: QuantityName[] = groups
    .flatMap(({ quantities }) => quantities)
    .filter((name) => name !== 'oilDerivative');
  const activeIndex = names.indexOf(activeName);
  const nextName = names[activeIndex + 1];

  function handleKey(key: KeypadKey): void {
    switch (key) {
      case 'done':
        return focus.closeKeypad();
      case 'previous':
        return focus.focusField(names[activeIndex - 1] ?? activeName);
      case 'next':
        return nextName ? focus.focusField(nextName) : focus.closeKeypad();
      default:
        onUpdate((entry) =>
          enterText(entry, activeName, applyKey(entry.texts[activeName] ?? '', key)),
        );
        return focus.focusField(activeName);
    }
  }

  return <Keypad onKey={handleKey} />;
}
