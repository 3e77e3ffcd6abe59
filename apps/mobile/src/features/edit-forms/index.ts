// Apart from `journey`, since the Dashboard has no form and the web's first load needs none of this.
export { DueDateSheet } from './due-date-sheet';
export { NameSheet } from './name-sheet';
export { useEditForm } from './use-edit-form';
