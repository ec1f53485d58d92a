// Runs inside the page, and has the browser's stand-in report an open keyboard.

/** About what a phone's letter keys take of a screen 844 high. */
export const KEYBOARD_HEIGHT = 300;

export function raiseKeyboard(height: number): void {
  document.body.dataset.keyboard = String(height);
  dispatchEvent(new Event('keyboard'));
}
