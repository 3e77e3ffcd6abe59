/** One of an account's own journeys, as the server lists it. */
interface Listed {
  readonly id: string;
  readonly createdAt: string;
  readonly endedAt: string | null;
}

// A successor's id is the lost one's as a UUID of version 8, whose next digits count the losses.
// So all devices name the same one, and each can tell that what it holds is the lost one.
const FIRST_LOSS = 0x8000;

const lineOf = (id: string): string => id.slice(0, 14) + id.slice(18);
const markOf = (id: string): number => Number.parseInt(id.slice(14, 18), 16);
const isSuccessor = (id: string): boolean => id[14] === '8';

function successorId(id: string): string {
  const mark = isSuccessor(id) ? markOf(id) + 1 : FIRST_LOSS;
  return id.slice(0, 14) + mark.toString(16) + id.slice(18);
}

/** The journey that takes a lost one's work: one of the account's `own`, or one to begin. */
export function successorOf(lost: Listed, own: readonly Listed[]): Listed {
  const begun = own.find(({ id }) => lineOf(id) === lineOf(lost.id));
  if (begun) return begun;

  const again = { id: successorId(lost.id), createdAt: lost.createdAt, endedAt: lost.endedAt };
  if (lost.endedAt !== null) return again;
  const isLater = ({ createdAt }: Listed): boolean => createdAt > lost.createdAt;
  const [onboarded] = own
    .filter(({ id }) => !isSuccessor(id))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  // The server had lost all of them, and the user has started this one again.
  if (onboarded && isLater(onboarded)) return onboarded;
  // This device may never have heard that the user began another.
  const next = own.find((each) => each.endedAt === null && isLater(each));
  return { ...again, endedAt: next?.createdAt ?? null };
}
