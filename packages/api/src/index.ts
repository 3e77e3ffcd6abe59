export * from './client.ts';
export * from './editorial-types.ts';
export * from './errors.ts';
export * from './protocol-version.ts';
export * from './route-types.ts';
export * from './image-transfer.ts';
export * from './notification-subject.ts';
