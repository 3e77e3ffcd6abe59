export { MemberFrame } from './member-frame';
export { MemberTabs } from './member-tabs';
