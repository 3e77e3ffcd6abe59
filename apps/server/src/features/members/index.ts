export { setPresence } from './presence.ts';
export { memberJson, presentMember, type MemberRow } from './presenter.ts';
export { lockMembers, noSuchMember, requireSeenMember, standingsOf } from './queries.ts';
