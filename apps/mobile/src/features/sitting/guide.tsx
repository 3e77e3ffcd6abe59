import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { itemTip } from '@/features/journeys';
import { Notice } from '@/ui';
import { DecideStep } from './decide-step';
import { DoneStep, type DoneStepProps } from './done-step';
import { HomeStep } from './home-step';
import { PhotoStep } from './photo-step';
import { StepFrame } from './step-frame';
import { useTimerWhileOpen } from './use-timer-while-open';

export function Guide({ onEnd, ...props }: DoneStepProps): ReactElement {
  const { t } = useLingui();
  const { step } = props.sitting;
  const { item } = props.placed;
  const tip = itemTip(item);
  useTimerWhileOpen();

  if (step === 'before' || step === 'after') return <PhotoStep phase={step} {...props} />;
  if (step === 'decide') return <DecideStep {...props} />;
  if (step === 'done') return <DoneStep onEnd={onEnd} {...props} />;
  if (step === 'home') return <HomeStep {...props} />;
  return (
    <StepFrame
      title={t`Gather everything`}
      advice={t`Bring it from every room into one pile, so that you see how much there is.`}
      {...props}
    >
      {tip !== undefined && <Notice title={t`A tip for this one`} body={tip} />}
    </StepFrame>
  );
}
