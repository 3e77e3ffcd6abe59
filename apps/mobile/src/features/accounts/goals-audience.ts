import { t } from '@lingui/core/macro';

export const goalsAudience = (goalsPrivate: boolean): string =>
  goalsPrivate ? t`Only you can see this.` : t`Visible to other members on your profile.`;
