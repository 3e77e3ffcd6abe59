// The navigators make the screens that are out of view inert.
const HIDDEN = '[inert], [aria-hidden="true"]';

let byKeyboard = false;
const lastFocused = new WeakMap<Element, HTMLElement>();

addEventListener('keydown', () => (byKeyboard = true), { capture: true });
addEventListener('pointerdown', () => (byKeyboard = false), { capture: true });
addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  const screen = target.closest('main');
  if (screen) lastFocused.set(screen, target);
});

function openScreen(): HTMLElement | undefined {
  return [...document.querySelectorAll('main')].find((screen) => !screen.closest(HIDDEN));
}

function focusTitle(screen: HTMLElement): void {
  const title = screen.querySelector('h1') ?? screen;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.addEventListener('blur', () => title.removeAttribute('tabindex'), { once: true });
  title.focus();
}

/**
 * Restores the keyboard's focus when a screen comes into view: to the control that was last used on
 * it, or else to its title. Touch users are left alone, since focusing a field would raise the
 * keyboard.
 */
export function focusOpenScreen(): void {
  const { activeElement, body } = document;
  const lost = activeElement === body || activeElement?.closest(HIDDEN);
  const screen = byKeyboard && lost ? openScreen() : undefined;
  if (!screen) return;
  const control = lastFocused.get(screen);
  if (control?.isConnected) control.focus();
  else focusTitle(screen);
}

/** For a control that moves when it is pressed, which a browser does not follow by itself. */
export function keepFocusInView(): void {
  if (byKeyboard) document.activeElement?.scrollIntoView({ block: 'center' });
}

export function skipToContent(): void {
  const screen = openScreen();
  if (screen) focusTitle(screen);
}
