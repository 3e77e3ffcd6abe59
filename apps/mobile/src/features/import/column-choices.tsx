import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Day } from '@tidy/domain';
import { bodyOf, firstWideRow, tableUnder, valuesIn, withColumnUse } from '@tidy/domain/import';
import type { ColumnUse, Source, Table } from '@tidy/domain/import';
import { useMemo, useState, type ReactElement } from 'react';
import { OpeningRow, RowGroup, Section, Sheet, Text } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { SwitchRow } from '@/ui/forms/switch-row';
import { columnUses, excerpt } from './import-words';

const SAMPLES = 3;

interface ColumnChoicesProps {
  source: Source;
  today: Day;
  onChange: (source: Source) => void;
}

interface Column {
  at: number;
  heading: string;
  samples: string;
  use: ColumnUse;
}

/** The columns that hold something. */
function columnsOf(table: Table): Column[] {
  const rows = bodyOf(table);
  return table.uses.flatMap((use, at) => {
    const values = [...new Set(valuesIn(rows, at))].slice(0, SAMPLES).map(excerpt);
    const heading = excerpt(table.header?.cells[at] ?? '');
    return values.length > 0 ? [{ at, heading, samples: values.join(' · '), use }] : [];
  });
}

/** Shows how a table is read, and lets the user correct each guess. */
export function ColumnChoices({
  source,
  today,
  onChange,
}: ColumnChoicesProps): ReactElement | null {
  const { t } = useLingui();
  const { text, tables, table } = source;
  const columns = useMemo(() => (table ? columnsOf(table) : []), [table]);
  const [showsUnread, setShowsUnread] = useState(false);
  const [open, setOpen] = useState<Column>();
  const [first] = tables;
  if (!first) return null;

  const uses = columnUses();
  const nameOf = ({ at, heading }: Column): string => {
    const number = at + 1;
    return heading || t`Column ${number}`;
  };
  // An app's export has a dozen columns of its own, which would push the items out of sight.
  const unread = columns.filter(({ use }) => use === 'unread');
  const folded = unread.length > 1 && !showsUnread ? unread : [];
  // Rows and lines are numbered differently, so the user's headings do not carry over.
  const readAs = (other: Table | null): void => onChange({ text, tables, table: other });

  return (
    <>
      {tables.length > 1 && (
        <Section title={t`Sheet to read`} gap="xs">
          <Chips
            label={t`Sheet to read`}
            options={tables.map((each) => ({ value: each, label: excerpt(each.grid.name) }))}
            value={tables.find(({ grid }) => grid === table?.grid) ?? first}
            onChange={readAs}
          />
        </Section>
      )}
      <Section title={t`Columns`}>
        <RowGroup>
          {columns
            .filter((column) => !folded.includes(column))
            .map((column) => (
              <OpeningRow
                key={column.at}
                label={`${nameOf(column)} → ${uses.find(({ value }) => value === column.use)?.label}`}
                detail={column.samples}
                onPress={() => setOpen(column)}
              />
            ))}
          {folded.length > 0 && (
            <OpeningRow
              label={plural(folded.length, {
                one: '# column is not read',
                other: '# columns are not read',
              })}
              detail={folded.map(nameOf).join(' · ')}
              onPress={() => setShowsUnread(true)}
            />
          )}
          {table && (
            <SwitchRow
              label={t`The columns have headings`}
              on={table.header !== undefined}
              onChange={(on) =>
                readAs(tableUnder(on ? firstWideRow(table.grid) : undefined, table.grid, today))
              }
            />
          )}
          {text !== null && (
            <SwitchRow
              label={t`Split the lines into columns`}
              on={table !== null}
              onChange={(on) => readAs(on ? first : null)}
            />
          )}
        </RowGroup>
      </Section>
      {table && open && (
        <Sheet title={nameOf(open)} onClose={() => setOpen(undefined)}>
          <Text color="soft">{open.samples}</Text>
          <Section title={t`Read this column as`} gap="xs">
            <Chips
              label={t`Read this column as`}
              options={uses.filter(
                ({ value }) => value !== 'rowType' || first.uses[open.at] === value,
              )}
              value={open.use}
              onChange={(use) => {
                setOpen(undefined);
                onChange({ ...source, table: withColumnUse(table, open.at, use) });
              }}
            />
          </Section>
        </Sheet>
      )}
    </>
  );
}
