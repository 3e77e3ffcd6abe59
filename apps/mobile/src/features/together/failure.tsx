import type { ReactElement } from 'react';
import { Notice } from '@/ui';
import { togetherFailure } from './together-failure';

export function Failure({ error }: { error: unknown }): ReactElement | null {
  return error === undefined ? null : <Notice tone="danger" title={togetherFailure(error)} />;
}
