export {
  categoryLooks,
  categoryName,
  percentText,
  progressLabel,
  shortCategoryName,
} from './categories';
export { CategoryMarks } from './category-marks';
export { CategoryBadge, CategoryRing } from './category-ring';
export { isDefaultItem, itemTip, itemTitle, subCategoryName } from './checklist-text';
export { closeCompletion } from './completion';
export { CompletionMoment } from './completion-moment';
export {
  openCategory,
  openItem,
  openPlan,
  openReorder,
  openShare,
  openSitting,
  openTab,
} from './journey-links';
export { JourneySwitch } from './journey-switch';
export { journeyTitle, membershipLabel } from './journey-words';
export { LockedNotice } from './locked-notice';
export { NoLongerAvailable } from './no-longer-available';
export { OverdueNotice } from './overdue-notice';
export { FailedChanges } from './failed-changes';
export { categoryStatusLabel, dueLabel, duePhrase, isLate, overallLabel } from './status-labels';
export { SyncPill } from './sync-pill';
export { editFailureMessage, notSavedMessage, useChange } from './use-change';
export { usePaused } from './use-paused';
export { useSetDone } from './use-set-done';
