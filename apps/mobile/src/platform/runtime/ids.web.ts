import { v4 } from 'uuid';

// Unlike the browser's own randomUUID, this also works on a home network without HTTPS.
export function newId(): string {
  return v4();
}
