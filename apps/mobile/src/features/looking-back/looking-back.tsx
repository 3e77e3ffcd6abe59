import { useLingui } from '@lingui/react/macro';
import { progressAgainstPlan } from '@tidy/domain/looking-back';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { Button, Card, Section, Text } from '@/ui';
import { Figures } from '@/ui/figures';
import { CategoryPairs } from './category-pairs';
import { journeyFigures } from './journey-figures';
import { ProgressChart } from './progress-chart';

export function LookingBack(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const figures = journeyFigures(journey);
  const progress = progressAgainstPlan(journey, today);
  return (
    <Section title={t`Looking back`}>
      {figures.length === 0 ? (
        <Text color="soft">{t`Your story will gather here, from the first item you finish.`}</Text>
      ) : (
        <Card>
          <Figures figures={figures} />
          {progress.doneCount > 0 && <ProgressChart progress={progress} today={today} />}
          <Button
            variant="secondary"
            icon="share"
            label={t`Share your story`}
            onPress={() => router.navigate('/profile/story')}
          />
        </Card>
      )}
      {journey.categories.map((category) => (
        <CategoryPairs key={category.id} category={category} />
      ))}
    </Section>
  );
}
