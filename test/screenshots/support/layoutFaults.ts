/** Runs in the browser, so it refers to nothing outside its own body. */
export function listLayoutFaults(): string[] {
  const TOLERANCE_PX = 2;
  const UNTRANSLATED =
    /\{\{|\b(undefined|NaN|null)\b|\[object|^[a-z]{2,}([A-Z][a-z]+)+$|^[a-z]\w+([.:][a-z]\w{3,})+$/;
  const faults = new Set<string>();

  function isScrollable(overflow: string): boolean {
    return overflow === 'auto' || overflow === 'scroll';
  }

  function isOutsideBox(textBounds: DOMRect, parent: Element): boolean {
    for (let box: Element | null = parent; box; box = box.parentElement) {
      const { display, overflowX, overflowY, position, fontSize } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      if (isScrollable(overflowX)) return false;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (Math.max(left - textBounds.left, textBounds.right - right) > TOLERANCE_PX) return true;
      if (isScrollable(overflowY)) return false;
      // A font's own line box is slightly taller than a tight line height.
      const overhang = Math.max(top - textBounds.top, textBounds.bottom - bottom);
      if (overhang > parseFloat(fontSize) / 2) return true;
      if (position === 'absolute' || position === 'fixed') return false;
    }
    return false;
  }

  function checkText(node: Text, parent: Element): void {
    if (UNTRANSLATED.test(node.data)) faults.add(`untranslated: ${node.data}`);
    const range = document.createRange();
    for (const { 0: word, index } of node.data.matchAll(/[^\s\u00ad-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isPlainWord = /^(\p{L}+[.,:?]?|[\d.,:/]+)$/u.test(word);
      const lines = [...range.getClientRects()];
      // After a soft hyphen, the range also holds the hyphen that is drawn on the line above.
      const firstLine = lines[node.data[index - 1] === '\u00ad' ? lines.length - 1 : 0];
      if (isPlainWord && lines.some(({ top }) => top > firstLine.top + TOLERANCE_PX)) {
        faults.add(`broken word: ${word}`);
      }
      if (isOutsideBox(range.getBoundingClientRect(), parent)) faults.add(`clipped: ${node.data}`);
    }
  }

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.documentElement;
  for (const element of [root, ...root.querySelectorAll('body *')]) {
    if (!element.checkVisibility() || element.closest('#preview-shell, svg')) continue;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isPage = element === root || (isScrollable(overflowY) && !isScrollable(overflowX));
    if (isPage && element.scrollWidth > element.clientWidth + TOLERANCE_PX) {
      faults.add(`sideways overflow: ${element.scrollWidth} px in ${element.clientWidth} px`);
    }
    if (element instanceof HTMLTextAreaElement) continue;
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
  }
  return [...faults];
}
