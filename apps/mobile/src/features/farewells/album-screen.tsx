import { useLingui } from '@lingui/react/macro';
import type { Farewell } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJourneyPart } from '@/data/journeys';
import { useToday } from '@/data/today';
import { SyncPill } from '@/features/journeys';
import { goBack } from '@/go-back';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  space,
  stroke,
  Text,
  TopBar,
  Touchable,
  useHasLargeText,
  useIsWide,
} from '@/ui';
import { farewellDay } from './farewell-day';
import { openFarewell, openNewFarewell } from './farewell-links';
import { FarewellPicture } from './farewell-picture';

/** Each tile fetches its thumbnail, so a long album opens a part at a time. */
const PART = 48;

export function AlbumScreen(): ReactElement {
  const { t } = useLingui();
  const farewells = useJourneyPart((journey) => journey.farewells);
  const [shown, setShown] = useState(PART);
  const columns = (useIsWide() ? 3 : 2) - Number(useHasLargeText());
  return (
    <Screen
      title={t`Farewell album`}
      topBar={
        <TopBar onBack={() => goBack('/profile')}>
          <SyncPill />
        </TopBar>
      }
      footer={<Button icon="camera" label={t`Add a farewell`} onPress={openNewFarewell} />}
    >
      {farewells.length === 0 ? (
        <EmptyState
          icon="heart"
          title={t`Farewell album`}
          body={t`Before a dear thing goes, take its photo and write one line. The memory stays here, where only you see it.`}
        />
      ) : (
        <>
          <Header title={t`Farewell album`} below={t`Only you see it.`} />
          <View style={styles.grid}>
            {farewells.slice(0, shown).map((farewell) => (
              <View key={farewell.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                <Tile farewell={farewell} />
              </View>
            ))}
          </View>
        </>
      )}
      {farewells.length > shown && (
        <Button
          variant="quiet"
          label={t`Show earlier ones`}
          onPress={() => setShown(shown + PART)}
        />
      )}
    </Screen>
  );
}

function Tile({ farewell }: { farewell: Farewell }) {
  const day = farewellDay(farewell, useToday());
  return (
    <Touchable onPress={() => openFarewell(farewell)} style={styles.tile}>
      <FarewellPicture farewell={farewell} />
      <View>
        {farewell.line !== '' && (
          <Text variant="prose" numberOfLines={3}>
            {farewell.line}
          </Text>
        )}
        <Text variant="small" color="soft">
          {day}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, rowGap: space.xl },
  cell: { paddingHorizontal: space.sm },
  tile: { gap: space.sm, outlineOffset: stroke.focus },
});
