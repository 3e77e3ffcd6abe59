export { gridsOfFile, gridsOfText } from './read-grids.ts';
export { readTable } from './read-table.ts';
export { MAX_TABLE_BYTES, type FileProblem, type TableProblem, type TableRow } from './table.ts';
