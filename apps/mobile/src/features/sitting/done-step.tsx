import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { countDecisions, wholeMinutes } from '@tidy/domain/sitting';
import type { ReactElement } from 'react';
import { formatCount } from '@/formats/numbers';
import { formatMinutes } from '@/formats/times';
import { Button, Card } from '@/ui';
import { Figures } from '@/ui/figures';
import { BagOffer } from './bag-offer';
import { StepFrame, type StepProps } from './step-frame';

export interface DoneStepProps extends StepProps {
  onEnd: (tick: boolean) => void;
}

export function DoneStep({ onEnd, ...props }: DoneStepProps): ReactElement {
  const { t } = useLingui();
  const { kept, letGo } = countDecisions(props.sitting);
  const minutes = wholeMinutes(props.sitting.countedMs / 1000);
  return (
    <StepFrame
      title={t`That was a good sitting`}
      advice={t`If some is still left, stop here. The item will wait for you.`}
      controls={
        <>
          <Button icon="check" label={t`Mark done`} onPress={() => onEnd(true)} />
          <Button variant="secondary" label={t`Stop for today`} onPress={() => onEnd(false)} />
        </>
      }
      {...props}
    >
      <Card>
        <Figures
          figures={[
            {
              value: formatCount(kept),
              label: plural(kept, { one: 'Thing kept', other: 'Things kept' }),
            },
            {
              value: formatCount(letGo),
              label: plural(letGo, { one: 'Thing let go', other: 'Things let go' }),
            },
            { value: formatMinutes(minutes), label: t`Time spent` },
          ]}
        />
      </Card>
      {letGo > 0 && <BagOffer sitting={props.sitting} item={props.placed.item} />}
    </StepFrame>
  );
}
