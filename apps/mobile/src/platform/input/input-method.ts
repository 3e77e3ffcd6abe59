/** A phone's keyboard converts text without sending keys to the app. */
export function leaveEscapeToInputMethod(): () => void {
  return () => {};
}
