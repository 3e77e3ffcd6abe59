import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useJourneyPart, useMay } from '@/data/journeys';
import { OpeningRow, RowGroup } from '@/ui';
import { openAlbum } from './farewell-links';

/** The way into the album from other screens. */
export function AlbumRow(): ReactElement | null {
  const { t } = useLingui();
  const count = useJourneyPart(({ farewells }) => farewells.length);
  if (!useMay().seeAlbum) return null;
  return (
    <RowGroup>
      <OpeningRow
        icon="images"
        label={t`Farewell album`}
        detail={
          count === 0
            ? t`Keep the memory, and let the thing go`
            : plural(count, {
                one: '# farewell, for you alone',
                other: '# farewells, for you alone',
              })
        }
        onPress={openAlbum}
      />
    </RowGroup>
  );
}
