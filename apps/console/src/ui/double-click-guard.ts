import { duration, size } from '@tidy/tokens';

/**
 * A click often puts something else under the pointer, such as the next report's Hide. So after a
 * click no control takes another, until a moment has passed or the pointer has moved on.
 */
export function guardAgainstDoubleClicks(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let spot = { x: 0, y: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const release = (): void => document.body.classList.remove('just-clicked');

  function hold({ target, detail, x, y }: MouseEvent): void {
    const byKeyboard = detail === 0;
    if (byKeyboard || !(target instanceof Element) || !target.closest('button, a')) return;
    spot = { x, y };
    document.body.classList.add('just-clicked');
    clearTimeout(timer);
    timer = setTimeout(release, duration.doubleTap);
  }

  function follow({ x, y }: PointerEvent): void {
    if (Math.hypot(x - spot.x, y - spot.y) > size.touch / 2) release();
  }

  addEventListener('click', hold, options);
  addEventListener('pointermove', follow, options);
  return () => listening.abort();
}
