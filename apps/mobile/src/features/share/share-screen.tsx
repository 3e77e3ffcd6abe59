import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { findItem, type PlacedItem } from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { NoLongerAvailable } from '@/features/journeys';
import { PostButton, usePostForm } from '@/features/posts';
import { goBack } from '@/go-back';
import type { CombinedImageHandle } from '@/platform/images/combined-image-scene';
import {
  Button,
  EmptyState,
  FormFields,
  Notice,
  Row,
  RowGroup,
  Screen,
  Text,
  TextField,
  TopBar,
} from '@/ui';
import { Segmented } from '@/ui/forms/choices';
import { CommunityPreview, outgoingPhoto, type Copies } from './community-destination';
import { CoverEditor } from './cover-editor';
import { DeviceDestination } from './device-destination';
import { PhotoChoice } from './photo-choice';
import { Preview } from './preview';
import { ShapeChoice } from './shape-choice';
import { useComposition } from './use-composition';
import { useFullPhotos } from './use-full-photos';

export function ShareScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const placed = findItem(useJourney(), itemId);
  return placed ? <Composer key={itemId} placed={placed} /> : <NoLongerAvailable />;
}

function Composer({ placed }: { placed: PlacedItem }) {
  const { t } = useLingui();
  const { composition: arranged, offered, chosen, ...edit } = useComposition(placed);
  const files = useFullPhotos(chosen);
  const image = useRef<CombinedImageHandle>(null);
  const [copies] = useState<Copies>(() => new Map());
  const [toCommunity, setToCommunity] = useState(false);
  const [covering, setCovering] = useState(false);
  const hasPhotos = chosen.length > 0 && files.state === 'ready';
  const form = usePostForm({
    draft: `share.${placed.item.id}`,
    stored: { text: '' },
    toPost: ({ text }) => ({
      type: 'progress',
      text,
      categoryKind: placed.category.kind,
      photos: chosen.map((photo) => outgoingPhoto(photo, copies)),
    }),
    ready: hasPhotos,
  });
  const composition = { ...arranged, ...form.values };
  const { text, shape } = composition;
  const boxes = chosen.flatMap(({ covers }) => covers).length;
  const leave = () => goBack(`/items/${placed.item.id}`);

  if (offered.length === 0) {
    return (
      <Screen title={t`Share`} topBar={<TopBar onBack={leave} />} centered>
        <EmptyState
          icon="image"
          title={t`No photos to share yet`}
          body={t`Add a before or after photo to this item first.`}
        >
          <Button label={t`Back to the item`} onPress={leave} />
        </EmptyState>
      </Screen>
    );
  }

  const ready = hasPhotos && form.valid;
  return (
    <Screen
      title={t`Share`}
      topBar={
        <TopBar onBack={leave}>
          <Text variant="heading" level={1}>{t`Share`}</Text>
        </TopBar>
      }
      footer={
        toCommunity ? (
          <PostButton form={form} />
        ) : (
          <DeviceDestination
            image={image}
            content={composition}
            fileName="before-and-after.jpg"
            text={text}
            ready={ready}
          />
        )
      }
    >
      <FormFields form={form}>
        <Segmented
          label={t`Where to share`}
          options={[
            { value: false, label: t`As an image` },
            { value: true, label: t`To the community` },
          ]}
          value={toCommunity}
          onChange={setToCommunity}
        />
        <PhotoChoice offered={offered} composition={composition} onToggle={edit.toggle} />
        {files.state === 'unavailable' && (
          <Notice
            tone="late"
            icon="cloud-off"
            title={t`A photo is not on this device yet`}
            body={t`Fetching it needs a connection. You can also leave it out.`}
          >
            <Button variant="secondary" label={t`Try again`} onPress={files.retry} />
          </Notice>
        )}
        {toCommunity ? (
          <CommunityPreview photos={chosen} uris={files.uris} copies={copies} />
        ) : (
          <>
            <ShapeChoice value={shape} onChange={edit.setShape} />
            <Preview ref={image} composition={composition} uris={files.uris} />
          </>
        )}
        {chosen.length > 0 && (
          <RowGroup>
            <Row
              icon="eye-off"
              label={t`Cover private details`}
              detail={t`An address, a face, a letter`}
              value={boxes > 0 ? plural(boxes, { one: '# box', other: '# boxes' }) : undefined}
              onPress={() => setCovering(true)}
            />
          </RowGroup>
        )}
        <TextField
          label={t`A few words`}
          placeholder={t`What changed, and how it feels`}
          hint={toCommunity ? t`Optional.` : t`Optional. They appear beneath the photos.`}
          multiline
          {...form.text('text')}
        />
      </FormFields>
      {covering && (
        <CoverEditor photos={chosen} onChange={edit.setCovers} onClose={() => setCovering(false)} />
      )}
    </Screen>
  );
}
