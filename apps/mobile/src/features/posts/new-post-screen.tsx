import { useLingui } from '@lingui/react/macro';
import {
  CATEGORY_KINDS,
  MAX_PHOTOS_PER_POST,
  type CategoryKind,
  type PostType,
} from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIdleDraftName } from '@/data/forms/use-form-draft';
import { readImage, useDevicePhotos } from '@/data/photos';
import { categoryName } from '@/features/journeys';
import { goBack } from '@/go-back';
import { FormFields, Screen, Section, Text, TextField, TopBar } from '@/ui';
import { Chips, Segmented } from '@/ui/forms/choices';
import { DraftPhotos, type DraftPhoto } from './draft-photos';
import { PostButton } from './post-button';
import type { OutgoingPhoto } from './send-post';
import { SuspendedNotice } from './suspended-notice';
import { usePostForm } from './use-post-form';

interface NewPost {
  type: PostType;
  text: string;
  categoryKind: CategoryKind | null;
  photos: readonly DraftPhoto[];
}

export function NewPostScreen(): ReactElement {
  const { t } = useLingui();
  const { files } = useDevicePhotos();
  const asked = useLocalSearchParams<{ type?: string }>().type;
  const [preparing, setPreparing] = useState(false);

  const outgoing = ({ id, phase }: DraftPhoto): OutgoingPhoto => ({
    id,
    phase,
    jpeg: () => readImage(files, id, 'full'),
  });
  const form = usePostForm<NewPost>({
    draft: useIdleDraftName('post'),
    stored: {
      type: asked === 'question' ? asked : 'progress',
      text: '',
      categoryKind: null,
      photos: [],
    },
    toPost: (values) => ({ ...values, photos: values.photos.map(outgoing) }),
    ready: !preparing,
  });
  const question = form.values.type === 'question';

  return (
    <Screen
      title={t`New post`}
      topBar={
        <TopBar onBack={() => goBack('/community')}>
          <Text variant="heading" level={1}>{t`New post`}</Text>
        </TopBar>
      }
      footer={<PostButton form={form} />}
    >
      <SuspendedNotice />
      <FormFields form={form}>
        <Segmented<PostType>
          label={t`Kind of post`}
          options={[
            { value: 'progress', label: t`Progress` },
            { value: 'question', label: t`Question` },
          ]}
          {...form.field('type')}
        />
        <TextField
          multiline
          label={question ? t`Your question` : t`A few words`}
          placeholder={
            question ? t`What would you like help with?` : t`What changed, and how it feels`
          }
          hint={question ? t`A question needs words.` : t`Words, a photo, or both.`}
          {...form.text('text')}
        />
        <DraftPhotos
          photos={form.values.photos}
          onChange={(photos) => form.change({ photos })}
          onAdd={(photo) =>
            form.change(({ photos }) => ({
              photos: [...photos, photo].slice(0, MAX_PHOTOS_PER_POST),
            }))
          }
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
            {...form.field('categoryKind')}
          />
        </Section>
      </FormFields>
    </Screen>
  );
}
