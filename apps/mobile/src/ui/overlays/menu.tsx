import type { ReactElement } from 'react';
import type { IconName } from '../icons';
import { RowGroup } from '../layout/card';
import { Row } from '../layout/row';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  /** For one that opens a sheet of the system's, which iOS cannot show from a closing menu. */
  staysOpen?: boolean;
}

interface MenuProps {
  title: string;
  /** `false` stands for an action that does not apply just now. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
}

/** A sheet of actions. It closes before the chosen one runs, so that one may open another sheet. */
export function Menu({ title, actions, onClose }: MenuProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action, position) =>
            action && (
              <Row
                key={position}
                label={action.label}
                icon={action.icon}
                color={action.destructive ? 'danger' : 'ink'}
                onPress={() => {
                  if (!action.staysOpen) onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
