import {
  deletesAddition,
  mayAdd,
  mayEdit,
  mayPhotograph,
  maySee,
  maySet,
  type Edit,
  type Role,
} from '@tidy/domain';

const rightsOf = (role: Role) => ({
  tick: maySet(role, 'item', 'done'),
  note: maySet(role, 'item', 'notes'),
  photograph: mayPhotograph(role),
  deletePhotos: maySet(role, 'photo', 'deleted'),
  sit: mayAdd(role, 'sitting'),
  bag: mayAdd(role, 'bag'),
  deleteBags: maySet(role, 'bag', 'deleted'),
  /** Add, rename, move, split, delete and import. */
  arrange: mayAdd(role, 'item'),
  assign: maySet(role, 'item', 'assigneeId'),
  /** Dates, reminders and pauses. */
  plan: maySet(role, 'plan', 'schedule'),
  checkUp: mayAdd(role, 'checkUp'),
  seeAlbum: maySee(role, 'farewell'),
  share: role === 'owner',
});

/** Which controls a role is shown. */
export type Rights = ReturnType<typeof rightsOf>;

export const RIGHTS: Record<Role, Rights> = {
  owner: rightsOf('owner'),
  helper: rightsOf('helper'),
  watcher: rightsOf('watcher'),
};

/**
 * An edit that repeats the fields its record was made with counts as making it. Whose photo or
 * sitting a helper deletes is for the screen to check, with `useMayDelete`.
 */
export function mayMake(role: Role, edits: readonly Edit[]): boolean {
  return edits.every(
    (edit) =>
      mayEdit(role, edit, false) ||
      mayEdit(role, edit, true) ||
      (role === 'helper' && deletesAddition(edit)),
  );
}

export class NotAllowedError extends Error {
  override readonly name = 'NotAllowedError';
}
