import { useLingui } from '@lingui/react/macro';
import { homesInUse, searchIndex } from '@tidy/domain/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { itemTitle } from '@/features/journey';
import { goBack, Header, Screen, TextField, TopBar } from '@/ui';
import { HomeList } from './home-list';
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
  const { t, i18n } = useLingui();
  const journey = useJourney();
  const [query, setQuery] = useState('');
  // oxlint-disable-next-line react/exhaustive-deps -- titles follow the language
  const index = useMemo(() => searchIndex(journey, itemTitle), [journey, i18n.locale]);
  const homes = useMemo(() => homesInUse(journey), [journey]);
  return (
    <>
      <TextField
        label={t`Items, notes and homes`}
        value={query}
        onChangeText={setQuery}
        // oxlint-disable-next-line jsx-a11y/no-autofocus -- typing is all that this screen is for
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      {query.trim() === '' ? (
        <HomeList homes={homes} onChoose={setQuery} />
      ) : (
        <Results index={index} query={query} />
      )}
    </>
  );
}
