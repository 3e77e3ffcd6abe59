export { setPresence } from './presence.ts';
export {
  memberJson,
  presentingFor,
  presentMember,
  type MemberRow,
  type Presenting,
} from './presenter.ts';
export { noSuchMember, requireSeenMember } from './queries.ts';
export { findMember, lockMembers, requirePresent, requireWriter } from './status.ts';
