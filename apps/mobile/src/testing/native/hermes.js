// Phones run the app on Hermes, which has less than Node. This file runs before anything else in
// a test, and takes away what a phone lacks, so that code which needs it fails here too.
const { getCallSites } = require('node:util');
const { isNodeOnly } = require('./node-only');

const words = (text) => text.trim().split(/\s+/);

const HERMES_GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl
  Iterator JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp
  Set String Symbol SyntaxError TextDecoder TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent
  encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined
  unescape`);

const ADDED_BY_REACT_NATIVE_AND_EXPO = words(`
  AbortController AbortSignal Blob ByteLengthQueuingStrategy CountQueuingStrategy CustomEvent
  DOMException Event EventTarget File FormData Headers ReadableStream Request Response
  TextDecoderStream TextEncoderStream TransformStream URL URLSearchParams WebSocket WritableStream
  clearImmediate clearInterval clearTimeout console fetch global navigator performance process
  queueMicrotask setImmediate setInterval setTimeout structuredClone`);

const HERMES_INTL = words('Collator DateTimeFormat NumberFormat getCanonicalLocales');

const MISSING_METHODS = [
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  // Only Android's Hermes has formatToParts for numbers.
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
];

/** Makes a property read as undefined to the app and its libraries. A polyfill may still set it. */
function hideFromApp(owner, name) {
  const value = owner[name];
  const define = (how) => Object.defineProperty(owner, name, { configurable: true, ...how });
  define({
    enumerable: false,
    get() {
      const [, reader] = getCallSites(2);
      return isNodeOnly(reader?.scriptName) ? value : undefined;
    },
    set: (polyfill) => define({ value: polyfill, writable: true }),
  });
}

const allBut = (kept, owner) =>
  Object.getOwnPropertyNames(owner).filter((name) => !kept.includes(name));

for (const name of allBut([...HERMES_GLOBALS, ...ADDED_BY_REACT_NATIVE_AND_EXPO], globalThis)) {
  if (!name.startsWith('jest')) hideFromApp(globalThis, name);
}
for (const [owner, names] of MISSING_METHODS) {
  for (const name of words(names)) hideFromApp(owner, name);
}
for (const name of allBut(HERMES_INTL, Intl)) hideFromApp(Intl, name);
