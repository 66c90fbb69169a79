import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { FieldGroup } from '../../../domain/measurement/formLayout';
import { enterText, type MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import type { QuantityName } from '../../../domain/measurement/quantities';
import { isBinaryQuantity } from '../../../domain/measurement/quantities';
import { applyKey } from './applyKey';
import { Keypad } from './Keypad';
import type { KeypadKey } from './keypadLayout';
import type { FieldFocus } from './useFieldFocus';

interface FormKeypadProps {
  groups: FieldGroup[];
  activeName: QuantityName;
  /** Whether the active field has a text. */
  hasText: boolean;
  focus: FieldFocus;
  onUpdate(update: (entry: MeasurementEntry) => MeasurementEntry): void;
}

/** Connects the keypad to the form's fields. */
export function FormKeypad({
  groups,
  activeName,
  hasText,
  focus,
  onUpdate,
}: FormKeypadProps): ReactElement {
  const names: QuantityName[] = groups
    .flatMap(({ quantities }) => quantities)
    .filter((name) => !isBinaryQuantity(name));
  const activeIndex = names.indexOf(activeName);
  const nextName = names[activeIndex + 1];

  const handleKey = useLatestCallback((key: KeypadKey): void => {
    switch (key) {
      case 'done':
        return focus.closeKeypad();
      case 'previous':
        return focus.focusField(names[activeIndex - 1] ?? activeName);
      case 'next':
        return nextName ? focus.focusField(nextName) : focus.closeKeypad();
      default:
        onUpdate((entry) => {
          const keptText = focus.isTextSelected ? '' : (entry.texts[activeName] ?? '');
          return enterText(entry, activeName, applyKey(keptText, key));
        });
        focus.deselectText();
        return focus.focusField(activeName);
    }
  });

  return <Keypad showsClearKey={hasText && focus.isTextSelected} onKey={handleKey} />;
}
