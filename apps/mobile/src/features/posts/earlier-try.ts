import { t } from '@lingui/core/macro';
import { communityFailure } from '@/features/community';

/** A post or comment was changed after a try that seemed to fail, but had reached the server. */
export class EarlierTryArrived extends Error {
  override readonly name = 'EarlierTryArrived';
  readonly id: string;

  constructor(id: string) {
    super('An earlier try arrived.');
    this.id = id;
  }
}

export const sendingFailure = (error: unknown): string =>
  error instanceof EarlierTryArrived
    ? t`Your earlier try was posted after all, without your latest changes.`
    : communityFailure(error);
