// Who and what can be seen, as SQL conditions. Each argument is a table's alias or a parameter.

/** Of a post or a comment. What is held waits for an editor's review. */
export type ModerationState = 'visible' | 'held' | 'hidden';

/** Says whether an editor must review a text before other members see it. */
export type ScreenText = (text: string) => Promise<boolean>;

/** Only present members are listed and counted, and only what they did is shown to others. */
export function isPresent(user: string): string {
  return `(${user}.onboarded AND NOT ${user}.suspended AND ${user}.deleted_at IS NULL)`;
}

/** A suspended member still sees their own profile, and what they wrote. */
export function seesMember(viewerId: string, user: string): string {
  return `(${isPresent(user)} OR (${user}.id = ${viewerId} AND ${user}.onboarded))`;
}

/**
 * Whether the viewer sees a post or a comment, given its row and its author's. A comment also needs
 * its post to be seen.
 */
export function seesWriting(viewerId: string, writing: string, author: string): string {
  return `(${seesMember(viewerId, author)} AND (${writing}.state = 'visible'
    OR (${writing}.state = 'held' AND ${writing}.author_id = ${viewerId})))`;
}

/** Stored counts include only what is visible. This is what a change of state adds to one. */
export function countChange(from: ModerationState, to: ModerationState | 'deleted'): number {
  return Number(to === 'visible') - Number(from === 'visible');
}
