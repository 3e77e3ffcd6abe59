import { errorCode } from '../startup-error.ts';

const SOCKET_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

// The driver gives its own timeouts and lost connections no code.
const DRIVER_MESSAGE = /^(Query read timeout|Connection terminated|Client .* is not queryable)/;
const POOL_TIMEOUT_MESSAGE = 'timeout exceeded when trying to connect';

// SQLSTATE classes: connection (08), resources (53), and timeouts or shutdown (57).
const OUTAGE_SQLSTATE = /^(08|53|57)\w{3}$/;

/** Whether the connection that the error came from is broken or no longer answers. */
export function isConnectionFault(error: unknown): boolean {
  return (
    error instanceof Error &&
    (SOCKET_CODE.test(errorCode(error) ?? '') || DRIVER_MESSAGE.test(error.message))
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
