export { setPresence } from './presence.ts';
export {
  memberJson,
  presentingFor,
  presentMember,
  type MemberRow,
  type Presenting,
} from './presenter.ts';
export { lockMembers, noSuchMember, requireSeenMember, standingsOf } from './queries.ts';
