import type { EditingKey } from './keypadLayout';

export const MAX_NUMBER_LENGTH = 12;

/** The minus key toggles the sign, whenever it is pressed. */
export function applyKey(text: string, key: EditingKey): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'minus':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    case 'separator':
      if (/[.,]/.test(text)) return text;
      return /\d/.test(text) ? `${text}.` : `${text}0.`;
    default:
      return (text + key).slice(0, MAX_NUMBER_LENGTH);
  }
}
