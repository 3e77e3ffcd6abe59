import { useLingui } from '@lingui/react/macro';
import { homesInUse, searchIn, searchIndex } from '@tidy/domain/search';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useJourney } from '@/data/journeys';
import { itemTitle } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Header, Screen, TextField, TopBar } from '@/ui';
import { HomeList } from './home-list';
import { Kept } from './kept';
import { Results } from './results';

export function SearchScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Search`} topBar={<TopBar onBack={() => goBack('/checklists')} />}>
      <Header title={t`Search`} />
      <Finder />
    </Screen>
  );
}

/** Holds the query, so that a keystroke leaves the frame around it alone. */
function Finder() {
  const { i18n } = useLingui();
  const journey = useJourney();
  const [{ query, extensions }, setAsked] = useState({ query: '', extensions: 0 });
  const [chosen, setChosen] = useState({ home: '', times: 0 });
  const ask = useCallback((text: string) => setAsked({ query: text, extensions: 0 }), []);
  const extend = useCallback(
    () => setAsked((asked) => ({ ...asked, extensions: asked.extensions + 1 })),
    [],
  );
  const choose = useCallback(
    (home: string) => {
      setChosen(({ times }) => ({ home, times: times + 1 }));
      ask(home);
    },
    [ask],
  );
  // oxlint-disable-next-line react/exhaustive-deps -- titles follow the language
  const search = useMemo(() => searchIn(searchIndex(journey, itemTitle)), [journey, i18n.locale]);
  const searching = query.trim() !== '';
  const homeList = useMemo(
    () => <HomeList homes={homesInUse(journey)} onChoose={choose} />,
    [journey, choose],
  );
  return (
    <>
      <QueryField key={chosen.times} start={chosen.home} onChange={ask} />
      <View>
        <Kept shown={!searching}>{homeList}</Kept>
        <Kept shown={searching}>
          <Results search={search} query={query} extensions={extensions} onMore={extend} />
        </Kept>
      </View>
    </>
  );
}

interface QueryFieldProps {
  start: string;
  onChange: (query: string) => void;
}

/** Keeps its own text, so that typing does not render it. A chosen home starts a new one. */
const QueryField = memo(function QueryField({ start, onChange }: QueryFieldProps) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Items, notes and homes`}
      defaultValue={start}
      onChangeText={onChange}
      autoFocus={start === ''}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
});
