import type { ReactElement } from 'react';
import { Icon, Ring } from '@/ui';

export function MailMark(): ReactElement {
  return (
    <Ring percent={100} size="small">
      <Icon name="mail" color="accent" />
    </Ring>
  );
}
