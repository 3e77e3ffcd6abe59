/**
 * Escape cancels a conversion while one types Japanese. A modal closes when the key comes up, by
 * which time the conversion is over, so that release is held back. Returns the way to stop.
 */
export function leaveEscapeToInputMethod(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let converting = false;
  window.addEventListener(
    'keydown',
    (event) => {
      // oxlint-disable-next-line typescript/no-deprecated -- Safari tells of it only by this code.
      converting = event.isComposing || event.keyCode === 229;
    },
    options,
  );
  window.addEventListener(
    'keyup',
    (event) => {
      if (converting && event.key === 'Escape') event.stopPropagation();
    },
    options,
  );
  return () => listening.abort();
}
