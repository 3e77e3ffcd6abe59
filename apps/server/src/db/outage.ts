import { errorCode } from '../error-facts.ts';

const SOCKET_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

// The SQLSTATEs with which Postgres ends a session.
const SESSION_ENDED = /^(08\w{3}|57P0\d|25P03)$/;

// The driver gives its own timeouts and lost connections no code.
const DRIVER_MESSAGE = /^(Query read timeout|Connection terminated|Client .* is not queryable)/;
// typeorm releases a transaction whose connection broke, and tells its next statement only that.
const RELEASED = /^QueryRunner(Provider)?AlreadyReleasedError$/;
const POOL_TIMEOUT_MESSAGE = 'timeout exceeded when trying to connect';

// A lost deadlock (40), resources (53), timeouts (57), and a Postgres that is read-only (25006).
const OUTAGE_SQLSTATE = /^((40|53|57)\w{3}|25006)$/;

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
const READ_ONLY = '25006';

/**
 * The embedded database turns read-only only when its disk is full. A read-only Postgres may just
 * be a standby.
 */
export function isDiskFull(error: unknown, database: 'embedded' | 'postgres'): boolean {
  const code = errorCode(error) ?? '';
  return DISK_FULL_CODES.includes(code) || (database === 'embedded' && code === READ_ONLY);
}

/** Whether the connection that the error came from is broken or no longer answers. */
export function isConnectionFault(error: unknown): boolean {
  const code = errorCode(error) ?? '';
  return (
    error instanceof Error &&
    (SOCKET_CODE.test(code) ||
      SESSION_ENDED.test(code) ||
      DRIVER_MESSAGE.test(error.message) ||
      RELEASED.test(error.name))
  );
}

/** Whether the database is away or overloaded, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  return (
    isConnectionFault(error) ||
    OUTAGE_SQLSTATE.test(errorCode(error) ?? '') ||
    (error instanceof Error && error.message === POOL_TIMEOUT_MESSAGE)
  );
}
