export * from './client.ts';
export * from './contract.ts';
export * from './image-transfer.ts';
export { loadSchemas } from './replies.ts';
