// The `uuid` package has no entry for v4 alone, and would bring every version into the first load.
import { v4 } from '@lukeed/uuid/secure';

// Unlike the browser's own randomUUID, this also works on a home network without HTTPS.
export function newId(): string {
  return v4();
}
