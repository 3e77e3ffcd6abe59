import { useLingui } from '@lingui/react/macro';
import { setCheckUps, type Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useChange } from '@/features/journeys';
import { SwitchRow } from '@/ui/forms/switch-row';

export function CheckUpsSwitch({ journey }: { journey: Journey }): ReactElement {
  const { t } = useLingui();
  const change = useChange();
  return (
    <SwitchRow
      icon="check-check"
      label={t`Check-ups`}
      detail={t`30, 90 and 180 days after you complete a category`}
      on={journey.checkUpsOn}
      onChange={(on) => void change(setCheckUps(journey, on))}
    />
  );
}
