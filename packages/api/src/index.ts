export * from './client.ts';
export * from './contract.ts';
export * from './image-transfer.ts';
export { ORIGIN_HEADER } from './origin-header.ts';
export { loadSchemas } from './replies.ts';
