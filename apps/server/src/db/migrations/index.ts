import { FirstTables1799215200000 } from './1799215200000-first-tables.ts';

export const migrations = [FirstTables1799215200000];
