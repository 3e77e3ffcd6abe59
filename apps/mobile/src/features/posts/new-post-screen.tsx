import { useLingui } from '@lingui/react/macro';
import {
  CATEGORY_KINDS,
  isEmptyPost,
  textRules,
  type CategoryKind,
  type PostType,
} from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { POST_PHOTOS_DRAFT, useJsonDraft } from '@/data/drafts';
import { readImage, useDevicePhotos } from '@/data/photos';
import { categoryName } from '@/features/journey';
import { characterCount, goBack, Screen, Section, Text, textError, TextField, TopBar } from '@/ui';
import { Chips, Segmented } from '@/ui/choices';
import { DraftPhotos, type DraftPhoto } from './draft-photos';
import { PostButton } from './post-button';
import type { OutgoingPhoto } from './send-post';
import { SuspendedNotice } from './suspended-notice';

interface Words {
  type: PostType;
  text: string;
  categoryKind: CategoryKind | null;
}

const BLANK: Words = { type: 'progress', text: '', categoryKind: null };

export function NewPostScreen(): ReactElement {
  const { t } = useLingui();
  const { files } = useDevicePhotos();
  const [words, setWords, discardWords] = useJsonDraft('post', BLANK);
  const [photos, setPhotos, discardPhotos] = useJsonDraft<readonly DraftPhoto[]>(
    POST_PHOTOS_DRAFT,
    [],
  );
  const [preparing, setPreparing] = useState(false);
  const { type, text, categoryKind } = words;
  const error = textError(textRules.postText, text);
  const question = type === 'question';

  const outgoing = ({ id, phase }: DraftPhoto): OutgoingPhoto => ({
    id,
    phase,
    jpeg: () => readImage(files, id, 'full'),
  });

  return (
    <Screen
      title={t`New post`}
      topBar={
        <TopBar onBack={() => goBack('/community')}>
          <Text variant="heading" level={1}>{t`New post`}</Text>
        </TopBar>
      }
      footer={
        <PostButton
          draft="post"
          post={{ ...words, photos: photos.map(outgoing) }}
          ready={!preparing && error === undefined && !isEmptyPost(type, text, photos.length)}
          onPosted={() => {
            discardWords();
            discardPhotos();
          }}
        />
      }
    >
      <SuspendedNotice />
      <Segmented<PostType>
        label={t`Kind of post`}
        options={[
          { value: 'progress', label: t`Progress` },
          { value: 'question', label: t`Question` },
        ]}
        value={type}
        onChange={(next) => setWords({ ...words, type: next })}
      />
      <TextField
        multiline
        label={question ? t`Your question` : t`A few words`}
        placeholder={
          question ? t`What would you like help with?` : t`What changed, and how it feels`
        }
        hint={question ? t`A question needs words.` : t`Words, a photo, or both.`}
        error={error}
        count={characterCount(textRules.postText, text)}
        value={text}
        onChangeText={(next) => setWords({ ...words, text: next })}
      />
      <DraftPhotos
        photos={photos}
        onChange={setPhotos}
        preparing={preparing}
        onPreparing={setPreparing}
      />
      <Section title={t`Category`} gap="xs">
        <Chips
          label={t`Category`}
          options={[null, ...CATEGORY_KINDS].map((value) => ({
            value,
            label: value ? categoryName(value) : t`None`,
          }))}
          value={categoryKind}
          onChange={(next) => setWords({ ...words, categoryKind: next })}
        />
      </Section>
    </Screen>
  );
}
