import type { Page } from '@playwright/test';

/**
 * Starts to record the user's gestures, and returns a function that lists them. A gesture is a
 * pointer going down (a tap, a slide or a pen stroke), or all the typing into one field.
 * Playwright scrolls by script, so scrolling is not recorded.
 */
export async function recordGestures(page: Page): Promise<() => Promise<string[]>> {
  const gestureList = await page.evaluateHandle(() => {
    const gestures: string[] = [];
    let typingTarget: EventTarget | null = null;
    for (const type of ['pointerdown', 'keydown', 'input']) {
      window.addEventListener(
        type,
        (event) => {
          const target = event.target as HTMLInputElement;
          const isTyping = type !== 'pointerdown';
          // A checkbox fires `input` for the tap that was already recorded.
          if (isTyping && (target === typingTarget || target.type === 'checkbox')) return;
          typingTarget = isTyping ? target : null;
          const control = target.closest('input, textarea, [role]') ?? target;
          const name = control.getAttribute('aria-label') ?? control.textContent;
          gestures.push(`${isTyping ? 'type' : 'tap'}: ${name?.slice(0, 40)}`);
        },
        { capture: true },
      );
    }
    return gestures;
  });
  return () => gestureList.jsonValue();
}
