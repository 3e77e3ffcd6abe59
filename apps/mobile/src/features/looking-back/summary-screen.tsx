import { useLingui } from '@lingui/react/macro';
import { isFinished } from '@tidy/domain';
import { progressAgainstPlan } from '@tidy/domain/looking-back';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { shortCategoryName } from '@/features/journeys';
import { SummaryComposer } from '@/features/share';
import { daySpan } from '@/formats/days';
import { goBack } from '@/go-back';
import { journeyFigures } from './journey-figures';

export function SummaryScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const { from, done } = progressAgainstPlan(journey, today);
  const until = done.at(-1)?.day ?? today;
  return (
    <SummaryComposer
      onBack={() => goBack('/profile')}
      summary={{
        period: daySpan(from, until),
        title: isFinished(journey) ? t`My home is in order` : t`My tidying so far`,
        categories: journey.categories.map(({ kind, percent }) => ({
          kind,
          percent,
          name: shortCategoryName(kind),
        })),
        figures: journeyFigures(journey),
        signature: t`Home Tidying Organizer`,
      }}
    />
  );
}
