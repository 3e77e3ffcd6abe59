import { useLingui } from '@lingui/react/macro';
import { router, Stack, useGlobalSearchParams, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useJourney } from '@/data/journeys';
import { size, space, stroke, themedStyles, useIsWide } from '@/ui';
import { CategoryList } from './category-list';
import { currentKind } from './current-category';

/** On a phone the list leads to a category. In a wide window it stands beside the open one. */
export function ChecklistsLayout(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={styles.panes}>
      {wide && <ListPane />}
      <View style={styles.detail}>
        <Stack
          // The list behind an open category must not redraw with every tick.
          activityEnabled={1}
          screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }}
        />
      </View>
    </View>
  );
}

function ListPane() {
  const { t } = useLingui();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const journey = useJourney();
  const focused = useIsFocused();
  const { kind } = useGlobalSearchParams<{ kind?: string }>();
  return (
    <View
      aria-hidden={!focused}
      role="navigation"
      aria-label={t`Categories`}
      style={[styles.list, { paddingTop: top }]}
    >
      <ScrollView contentContainerStyle={styles.listContent}>
        <CategoryList
          journey={journey}
          selected={kind ?? currentKind(journey)}
          onOpen={(chosen) =>
            kind ? router.setParams({ kind: chosen }) : router.navigate(`/checklists/${chosen}`)
          }
        />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.paper },
  list: { width: size.listPane, borderEndWidth: stroke.hairline, borderColor: colors.line },
  listContent: { gap: space.lg, paddingHorizontal: space.margin, paddingVertical: space.xl },
  detail: { flex: 1 },
}));
