export type { DateOrder, DateQuestion } from './dates.ts';
export type { Entry, Fault, List } from './list.ts';
export { hasListMarks, listFromLines } from './lines.ts';
export { planImport, takeOut, type ImportPlan, type Added, type Planned } from './plan.ts';
export { listFromRows, type ListRow } from './rows.ts';
export { LIST_COLUMNS } from './words.ts';
