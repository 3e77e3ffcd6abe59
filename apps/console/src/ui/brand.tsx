import { Trans } from '@lingui/react/macro';
import { HouseHeart } from 'lucide-react';
import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <div className="brand">
      <span className="mark">
        <HouseHeart />
      </span>
      <div>
        <p className="heading">
          <Trans>Editor console</Trans>
        </p>
        <p className="small">
          <Trans>Home Tidying Organizer</Trans>
        </p>
      </div>
    </div>
  );
}
