import { useLingui } from '@lingui/react/macro';
import type { Day } from '@tidy/domain';
import type { Entry, Planned } from '@tidy/domain/import';
import { useState, type ReactElement } from 'react';
import { categoryName, subCategoryName } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { Button, Icon, Menu, Row, RowGroup, Section } from '@/ui';

const FIRST_ITEMS = 30;
const MORE_ITEMS = 200;

interface NewItemsProps {
  groups: readonly Planned[];
  today: Day;
  showsDates: boolean;
  /** Null where a row holds several items, and so cannot be one heading. */
  onMakeHeading: ((number: number) => void) | null;
}

function firstOf(groups: readonly Planned[], count: number): Planned[] {
  let left = count;
  return groups.flatMap((group) => {
    const items = group.items.slice(0, left);
    left -= items.length;
    return items.length > 0 ? [{ ...group, items }] : [];
  });
}

export function NewItems({
  groups,
  today,
  showsDates,
  onMakeHeading,
}: NewItemsProps): ReactElement {
  const { t } = useLingui();
  const [shown, setShown] = useState(FIRST_ITEMS);
  const [open, setOpen] = useState<Entry>();
  const count = groups.reduce((sum, { items }) => sum + items.length, 0);
  return (
    <>
      {firstOf(groups, shown).map(({ kind, name, existing, items }) => (
        <Section
          key={`${kind} ${name}`}
          title={`${categoryName(kind)} · ${existing ? subCategoryName(existing) : name}`}
        >
          <RowGroup>
            {items.map(({ id, entry }) => {
              const { title, notes, home, done, dueDate } = entry;
              const due = showsDates && dueDate ? calendarDay(dueDate, today) : undefined;
              return (
                <Row
                  key={id}
                  label={title}
                  detail={[notes, home].filter(Boolean).join(' · ') || undefined}
                  value={done === 'no' ? due : t`Done`}
                  valueColor={done === 'no' ? 'soft' : 'accent'}
                  trailing={onMakeHeading && <Icon name="ellipsis" color="soft" />}
                  onPress={onMakeHeading ? () => setOpen(entry) : undefined}
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
      {count > shown && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setShown(shown + MORE_ITEMS)} />
      )}
      {open && onMakeHeading && (
        <Menu
          title={open.title}
          actions={[
            {
              label: t`Make it a heading`,
              icon: 'folder-input',
              onPress: () => onMakeHeading(open.number),
            },
          ]}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
