import { useLingui } from '@lingui/react/macro';
import type { Known, List } from '@tidy/domain/import';
import { useState, type ReactElement } from 'react';
import { Button, Icon, Menu, Row, RowGroup, Section } from '@/ui';
import { excerpt, knownPlace, leftOutCause, leftOutPlace } from './import-words';

// The lines that do not become new items, so that the preview accounts for each one.

const FIRST_LINES = 3;
const MORE_LINES = 100;

interface LinesProps<Line> {
  title: string;
  more: string;
  lines: readonly Line[];
  children: (line: Line, at: number) => ReactElement;
}

function Lines<Line>({ title, more, lines, children }: LinesProps<Line>): ReactElement | null {
  const [shown, setShown] = useState(FIRST_LINES);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{lines.slice(0, shown).map(children)}</RowGroup>
      {lines.length > shown && (
        <Button variant="quiet" label={more} onPress={() => setShown(shown + MORE_LINES)} />
      )}
    </Section>
  );
}

export function LeftOutLines({ list, isTable }: { list: List; isTable: boolean }): ReactElement {
  const { t } = useLingui();
  return (
    <Lines title={t`Left out`} more={t`Show more that are left out`} lines={list.leftOut}>
      {(line, at) => (
        <Row key={at} label={leftOutPlace(line, isTable)} detail={leftOutCause(line)} />
      )}
    </Lines>
  );
}

interface HeadingLinesProps {
  list: List;
  onMakeItem: (number: number) => void;
}

export function HeadingLines({ list, onMakeItem }: HeadingLinesProps): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState<List['headings'][number]>();
  return (
    <>
      <Lines title={t`Read as headings`} more={t`Show more headings`} lines={list.headings}>
        {(heading) => (
          <Row
            key={heading.number}
            label={excerpt(heading.text)}
            trailing={<Icon name="ellipsis" color="soft" />}
            onPress={() => setOpen(heading)}
          />
        )}
      </Lines>
      {open && (
        <Menu
          title={excerpt(open.text)}
          actions={[
            {
              label: t`Make it an item`,
              icon: 'list-checks',
              onPress: () => onMakeItem(open.number),
            },
          ]}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

export function KnownLines({ known }: { known: readonly Known[] }): ReactElement {
  const { t } = useLingui();
  return (
    <Lines title={t`Already there`} more={t`Show more that are already there`} lines={known}>
      {(line, at) => <Row key={at} label={line.entry.title} detail={knownPlace(line)} />}
    </Lines>
  );
}
