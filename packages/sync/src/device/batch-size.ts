import { MAX_REQUEST_LENGTH } from '../limits.ts';

/** Half a second's worth on the slowest uplink that is still in use, 32 kbit/s. */
const LEAST_LENGTH = 2000;
/** After a reply as quick as this, a request of twice the size is still far from timing out. */
const QUICK_MS = 3000;

/** How much of the queue one request may carry: less after a failure, and more after a quick reply. */
export class BatchSize {
  /** In UTF-16 units of JSON. */
  length = MAX_REQUEST_LENGTH;

  failed(sentLength: number): void {
    if (sentLength > LEAST_LENGTH) this.length = Math.max(LEAST_LENGTH, sentLength / 4);
  }

  passed(tookMs: number): void {
    if (tookMs < QUICK_MS) this.length = Math.min(MAX_REQUEST_LENGTH, this.length * 2);
  }
}
