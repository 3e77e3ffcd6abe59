/** Takes from a page what Safari 16.4, the oldest browser that we support, does not have. */
export function removeNewerFeatures() {
  const missing = [
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Map.prototype, 'getOrInsert getOrInsertComputed'],
    [Promise, 'withResolvers try'],
    [RegExp, 'escape'],
    [Set.prototype, 'union intersection difference symmetricDifference'],
    [Set.prototype, 'isSubsetOf isSupersetOf isDisjointFrom'],
    [Iterator.prototype, 'map filter take drop flatMap reduce toArray forEach some every find'],
    [Uint8Array, 'fromBase64 fromHex'],
    [Uint8Array.prototype, 'toBase64 toHex'],
    [AbortSignal, 'any'],
    // `URL.parse` has to stay, since Playwright's own stand-in for WebSockets calls it.
    [URL, 'canParse'],
    [Blob.prototype, 'bytes'],
    [Response.prototype, 'bytes'],
    [globalThis, 'Iterator requestIdleCallback cancelIdleCallback'],
  ];
  for (const [owner, names] of missing) {
    for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
  }
}
