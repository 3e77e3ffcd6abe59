export * from './client.ts';
export * from './editorial-types.ts';
export * from './errors.ts';
export * from './image-transfer.ts';
export * from './notification-target.ts';
export * from './origin-header.ts';
export * from './protocol-version.ts';
export { loadSchemas } from './replies.ts';
export * from './route-types.ts';
