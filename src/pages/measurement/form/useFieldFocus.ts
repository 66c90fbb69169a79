import { useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { QuantityName } from '../../../domain/measurement/quantities';
import { useHardwareBack } from '../../../hooks/useHardwareBack';

export interface FieldFocus {
  /** The field that the keypad edits; null while the keypad is closed. */
  activeName: QuantityName | null;
  /** From entering a field until its first edit, its text is selected and a key replaces it. */
  isTextSelected: boolean;
  registerInput(name: QuantityName, input: TextInput | null): void;
  focusField(name: QuantityName): void;
  deselectText(): void;
  closeKeypad(): void;
}

interface ActiveField {
  name: QuantityName;
  isTextSelected: boolean;
}

export function useFieldFocus(): FieldFocus {
  const inputs = useRef<Partial<Record<QuantityName, TextInput | null>>>({});
  const [activeField, setActiveField] = useState<ActiveField | null>(null);
  const activeName = activeField?.name ?? null;

  function closeKeypad(): void {
    if (activeName) inputs.current[activeName]?.blur();
    setActiveField(null);
  }
  useHardwareBack(activeName ? closeKeypad : undefined);

  return {
    activeName,
    isTextSelected: activeField?.isTextSelected ?? false,
    registerInput(name, input) {
      inputs.current[name] = input;
    },
    focusField(name) {
      setActiveField((current) =>
        current?.name === name ? current : { name, isTextSelected: true },
      );
      inputs.current[name]?.focus();
      // Android leaves the keyboard of the previous field open, where it would cover the keypad.
      if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    },
    deselectText: () =>
      setActiveField((current) => current && { ...current, isTextSelected: false }),
    closeKeypad,
  };
}
