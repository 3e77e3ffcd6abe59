import { useLingui } from '@lingui/react/macro';
import { homesInUse, searchIn, searchIndex } from '@tidy/domain/search';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const search = useMemo(() => searchIn(searchIndex(journey, itemTitle)), [journey, i18n.locale]);
  const homeList = useMemo(
    () => <HomeList homes={homesInUse(journey)} onChoose={setQuery} />,
    [journey],
  );
  const searching = query.trim() !== '';
  return (
    <>
      <TextField
        label={t`Items, notes and homes`}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      {/* Only hidden, as drawing it anew would make the last Backspace the slowest key. */}
      <View style={searching && styles.hidden}>{homeList}</View>
      {searching && <Results search={search} query={query} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
