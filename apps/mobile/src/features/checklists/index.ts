export { CategoryScreen } from './category-screen';
export { ChecklistsLayout } from './checklists-layout';
export { ChecklistsScreen } from './checklists-screen';
export { ROWS_AT_ONCE } from './checklist-rows';
