/**
 * A browser follows a touch with mouse events, which it aims at whatever is at that point by then.
 * They would close a sheet that a gesture has just opened. A phone sends no such events.
 */
export function suppressGhostClicks(): void {
  let touchedNode: Node | null = null;

  function recordTouch({ pointerType, target }: PointerEvent): void {
    touchedNode = pointerType === 'touch' && target instanceof Node ? target : null;
  }

  function cancelIfInNewModal(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    const modal = event.target instanceof Element && event.target.closest('[aria-modal]');
    if (isFromKeyboard || !touchedNode || !modal || modal.contains(touchedNode)) return;
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordTouch, { capture: true });
  for (const type of ['mousedown', 'mouseup', 'click'] as const) {
    window.addEventListener(type, cancelIfInNewModal, { capture: true });
  }
}
