export * from './corrections.ts';
export * from './fitting.ts';
export * from './under-way.ts';
