// What the web twins of the stores need from a browser.
import 'fake-indexeddb/auto';

globalThis.addEventListener = () => {};
