/** On a phone, a modal gets Android's back button by itself. */
export function onBrowserBack(_listener: () => void): () => void {
  return () => {};
}

export function afterOwnStepBack(_listener: () => void): void {}
