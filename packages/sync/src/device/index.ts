export { migrateReplica } from './migration.ts';
export { openReplica, type Replica, type ReplicaOptions, type Snapshot } from './replica.ts';
export type { ReplicaStorage, FailedChange, Write } from './state.ts';
export type { Send } from './syncing.ts';
