export type EditingKey = `${number}` | 'separator' | 'minus' | 'backspace' | 'clear';
export type KeypadKey = EditingKey | 'previous' | 'next' | 'done';

export const KEYPAD_PADDING = 4;

/** Includes the bottom inset, and leaves a margin below the promised 35 %. */
const MAX_HEIGHT_SHARE = 0.335;
const MAX_KEY_HEIGHT = 54;
const MIN_HEIGHT_FOR_FOUR_ROWS = 600;

const FOUR_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', 'previous'],
  ['7', '8', '9', 'next'],
  ['minus', '0', 'separator', 'done'],
];

const TWO_ROWS: KeypadKey[][] = [
  ['1', '2', '3', '4', '5', 'minus', 'backspace', 'done'],
  ['6', '7', '8', '9', '0', 'separator', 'previous', 'next'],
];

export function getKeypadLayout(
  width: number,
  height: number,
  bottomInset: number,
): { rows: KeypadKey[][]; keyHeight: number } {
  const rows = isLowWindow(width, height) ? TWO_ROWS : FOUR_ROWS;
  const availableHeight = height * MAX_HEIGHT_SHARE - bottomInset - 2 * KEYPAD_PADDING;
  return { rows, keyHeight: Math.min(MAX_KEY_HEIGHT, Math.floor(availableHeight / rows.length)) };
}

/** A phone in landscape, or a short split-screen window. */
export function isLowWindow(width: number, height: number): boolean {
  return width > height && height < MIN_HEIGHT_FOR_FOUR_ROWS;
}
