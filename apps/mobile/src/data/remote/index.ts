export { useFlags } from './flags';
export { usePaged, type Paged } from './paged';
export { useOffline } from '../reach';
export { useRemote, useRemoteClient } from './queries';
export type { RemoteClient } from './client';
export { useToggle } from './toggle';
