import { FirstTables1799215200000 } from './1799215200000-first-tables.ts';
import { Photos1799218800000 } from './1799218800000-photos.ts';

export const migrations = [FirstTables1799215200000, Photos1799218800000];
