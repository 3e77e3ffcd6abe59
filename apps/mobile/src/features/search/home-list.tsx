import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Home } from '@tidy/domain/search';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section, Text } from '@/ui';

const MOST_HOMES = 8;

interface HomeListProps {
  homes: readonly Home[];
  onChoose: (name: string) => void;
}

export function HomeList({ homes, onChoose }: HomeListProps): ReactElement {
  const { t } = useLingui();
  if (homes.length === 0) {
    return (
      <Text color="soft">{t`Note on an item where its things live, and you can look them up here.`}</Text>
    );
  }
  return (
    <Section title={t`Where things live`}>
      <RowGroup>
        {homes.slice(0, MOST_HOMES).map(({ name, itemCount }) => (
          <Row
            key={name}
            icon="house"
            label={name}
            value={plural(itemCount, { one: '# item', other: '# items' })}
            onPress={() => onChoose(name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
