import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import type { CombinedImageHandle } from '@/platform/images/combined-image-scene';
import { Screen, Text, TopBar } from '@/ui';
import { DeviceDestination } from './device-destination';
import type { Shape } from './image-layout';
import { ScenePreview } from './preview';
import { ShapeChoice } from './shape-choice';
import { layOutSummary, type Summary } from './summary-layout';

interface SummaryComposerProps {
  summary: Summary;
  onBack: () => void;
}

export function SummaryComposer({ summary, onBack }: SummaryComposerProps): ReactElement {
  const { t } = useLingui();
  const image = useRef<CombinedImageHandle>(null);
  const [shape, setShape] = useState<Shape>('square');
  const scene = layOutSummary(summary, shape);
  const figures = summary.figures.map(({ value, label }) => `${label}: ${value}`);
  return (
    <Screen
      title={t`Share your story`}
      topBar={
        <TopBar onBack={onBack}>
          <Text variant="heading" level={1}>{t`Share your story`}</Text>
        </TopBar>
      }
      footer={
        <DeviceDestination
          image={image}
          content={scene}
          fileName="tidying-story.jpg"
          text=""
          ready
        />
      }
    >
      <ShapeChoice value={shape} onChange={setShape} />
      <ScenePreview
        ref={image}
        scene={scene}
        uris={{}}
        label={[summary.title, summary.period, ...figures].join('. ')}
      />
    </Screen>
  );
}
