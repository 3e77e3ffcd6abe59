import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import { assignItem, type Item } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useMay } from '@/data/journeys';
import { useChange } from '@/features/journeys';
import { Menu, Row } from '@/ui';

interface AssigneeRowProps {
  item: Item;
  summary: JourneySummary;
  readOnly: boolean;
}

export function AssigneeRow({ item, summary, readOnly }: AssigneeRowProps): ReactElement {
  const { t } = useLingui();
  const change = useChange();
  const may = useMay();
  const [choosing, setChoosing] = useState(false);
  const { owner, guests } = summary;
  const assignee = [owner, ...guests].find(({ id }) => id === item.assigneeId);
  const doers = [owner, ...guests.filter(({ role }) => role === 'helper')];
  return (
    <>
      <Row
        icon="circle-user"
        label={t`Assigned to`}
        value={assignee?.displayName ?? t`Anyone`}
        onPress={may.assign && !readOnly ? () => setChoosing(true) : undefined}
      />
      {choosing && (
        <Menu
          title={t`Who will do it?`}
          onClose={() => setChoosing(false)}
          actions={[
            ...doers.map(({ id, displayName: name }) => ({
              label: name,
              icon: id === assignee?.id ? ('check' as const) : ('circle-user' as const),
              onPress: () => void change(assignItem(item, id), t`Assigned to ${name}`),
            })),
            {
              label: t`Anyone`,
              icon: assignee ? 'users' : 'check',
              onPress: () => void change(assignItem(item, null), t`No longer assigned`),
            },
          ]}
        />
      )}
    </>
  );
}
