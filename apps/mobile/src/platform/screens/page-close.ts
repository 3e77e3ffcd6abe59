/** A phone gives an app no notice before it ends it. */
export function onPageClose(_listener: () => void): () => void {
  return () => {};
}
