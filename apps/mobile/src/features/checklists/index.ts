export { CategoryScreen } from './category-screen';
export { ChecklistsLayout } from './checklists-layout';
export { ChecklistsScreen } from './checklists-screen';
export { ReorderScreen } from './reorder-screen';
