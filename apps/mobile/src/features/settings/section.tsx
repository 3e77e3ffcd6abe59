import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Icon, Row, SectionTitle, Stack } from '@/ui';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Stack>
  );
}

/** A row that opens a sheet or a screen. */
export function OpeningRow(props: ComponentProps<typeof Row>): ReactElement {
  return <Row trailing={<Icon name="chevron-right" color="soft" />} {...props} />;
}
