// All but the client. Loading that costs a server 5 MB, so `lean-launch.ts` has it start from here.
export * from './editorial-types.ts';
export * from './errors.ts';
export * from './origin-header.ts';
export * from './protocol-version.ts';
export * from './route-types.ts';
export * from './notification-target.ts';
