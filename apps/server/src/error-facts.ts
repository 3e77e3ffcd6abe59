/** The `code` that Node and the database driver put on their errors, such as `EADDRINUSE`. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function errorReason(error: unknown): string {
  // Node reports a refused connection to a name with several addresses without any message.
  return (error instanceof Error && error.message) || errorCode(error) || String(error);
}
