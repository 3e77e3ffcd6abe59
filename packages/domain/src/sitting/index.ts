export * from './fitting.ts';
export * from './under-way.ts';
