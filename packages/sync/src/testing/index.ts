export { everyKindOfEdit } from './every-kind-of-edit.ts';
export { countingIds } from './ids.ts';
export { memoryServer, type MemoryServer } from './memory-server.ts';
export { memoryStorage } from './memory-storage.ts';
export { recount } from './recount.ts';
