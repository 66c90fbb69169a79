import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { QuantityName } from '../../../domain/measurement/quantities';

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
  return {
    activeName,
    registerInput(name, input) {
      inputs.current[name] = input;
    },
    focusField(name) {
      setActiveName(name);
      inputs.current[name]?.focus();
    },
    closeKeypad() {
      if (activeName) inputs.current[activeName]?.blur();
      setActiveName(null);
    },
  };
}
