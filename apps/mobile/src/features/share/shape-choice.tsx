import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Segmented } from '@/ui/forms/choices';
import type { Shape } from './image-layout';

interface ShapeChoiceProps {
  value: Shape;
  onChange: (shape: Shape) => void;
}

export function ShapeChoice(props: ShapeChoiceProps): ReactElement {
  const { t } = useLingui();
  return (
    <Segmented<Shape>
      label={t`Shape`}
      options={[
        { value: 'square', label: t`Square` },
        { value: 'story', label: t`Story` },
      ]}
      {...props}
    />
  );
}
