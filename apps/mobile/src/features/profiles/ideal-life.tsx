import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Card, Text } from '@/ui';

export function IdealLife({ text }: { text: string | null }): ReactElement | null {
  const { t } = useLingui();
  if (!text) return null;
  return (
    <Card>
      <Text variant="label" color="accent">{t`My ideal life`}</Text>
      <Text variant="quote">{text}</Text>
    </Card>
  );
}
