// When the user goes to another address, WebKit freezes the page in its back/forward cache. A
// transaction that is open then keeps its locks, and the next page waits for them for ever.

interface Transaction {
  readonly done: Promise<void>;
  abort(): void;
}

const open = new Set<Transaction>();
/** Settled while the page is in use, and replaced each time that it is frozen. */
let thawed: Promise<unknown> = Promise.resolve();

addEventListener('pagehide', ({ persisted }) => {
  if (!persisted) return;
  thawed = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
  for (const transaction of open) {
    try {
      transaction.abort();
    } catch {
      // It is being committed, which ends without the page.
    }
  }
});

/** Runs an IndexedDB transaction. If the page is frozen meanwhile, it runs anew when the page is back. */
export async function inTransaction<Begun extends Transaction, Result>(
  begin: () => Begun,
  work: (transaction: Begun) => Promise<Result>,
): Promise<Result> {
  const since = thawed;
  await since;
  const transaction = begin();
  open.add(transaction);
  try {
    const [result] = await Promise.all([work(transaction), transaction.done]);
    return result;
  } catch (error) {
    if (since === thawed) throw error;
  } finally {
    open.delete(transaction);
  }
  return inTransaction(begin, work);
}
