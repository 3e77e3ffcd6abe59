export { PaceFields } from './pace-fields';
export { PauseNotice } from './pause-notice';
export { PlanScreen } from './plan-screen';
