import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { HomeField, useAskBeforeLeaving, useSavedText } from '@/features/items';
import { FailedChanges } from '@/features/journeys';
import { useHasLargeText } from '@/ui';
import { StepFrame, type StepProps } from './step-frame';

export function HomeStep(props: StepProps): ReactElement {
  const { t } = useLingui();
  const { item } = props.placed;
  const roomless = useHasLargeText();
  const home = useSavedText(item, 'home');
  const { guard, question } = useAskBeforeLeaving([home]);
  const field = <HomeField item={item} text={home} />;
  return (
    <StepFrame
      title={t`Give what stays a home`}
      advice={t`Put it all away in one place. Note where, and you can search for it later.`}
      controls={!roomless && field}
      guard={guard}
      {...props}
    >
      <FailedChanges about={item.id} />
      {roomless && field}
      {question}
    </StepFrame>
  );
}
