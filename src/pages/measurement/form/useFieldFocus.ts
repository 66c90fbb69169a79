import { useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { QuantityName } from '../../../domain/measurement/quantities';
import { useHardwareBack } from '../../../hooks/useHardwareBack';

export interface FieldFocus {
  /** The field that the keypad edits; null while the keypad is closed. */
  activeName: QuantityName | null;
  registerInput(name: QuantityName, input: TextInput | null): void;
  focusField(name: QuantityName): void;
  closeKeypad(): void;
}

export function useFieldFocus(): FieldFocus {
  const inputs = useRef<Partial<Record<QuantityName, TextInput | null>>>({});
  const [activeName, setActiveName] = useState<QuantityName | null>(null);

  function closeKeypad(): void {
    if (activeName) inputs.current[activeName]?.blur();
    setActiveName(null);
  }
  useHardwareBack(activeName ? closeKeypad : undefined);

  return {
    activeName,
    registerInput(name, input) {
      inputs.current[name] = input;
    },
    focusField(name) {
      setActiveName(name);
      inputs.current[name]?.focus();
      // Android leaves the keyboard of the previous field open, where it would cover the keypad.
      if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    },
    closeKeypad,
  };
}
