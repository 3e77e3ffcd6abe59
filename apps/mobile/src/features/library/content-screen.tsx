import { useLingui } from '@lingui/react/macro';
import type { ContentDetail } from '@tidy/api';
import { parseMarkdown } from '@tidy/markdown';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged, useRemote } from '@/data/remote';
import { OfflineNotice, ServerPicture, Unloaded } from '@/features/community';
import { categoryName, openCategory } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Button, Inline, radius, Screen, Section, space, Stack, Text, TopBar } from '@/ui';
import { Byline } from './byline';
import { ContentCard } from './content-card';
import { accentOf, kickerOf } from './content-words';
import { Prose } from './prose';

export function ContentScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useRemote('GET /api/content/:id', { params: { id } });
  return (
    <Screen title={data?.title ?? t`Library`} topBar={<TopBar onBack={() => goBack('/library')} />}>
      {data ? (
        <>
          <OfflineNotice />
          <Article content={data} />
          <ReadNext id={id} />
        </>
      ) : (
        <Unloaded error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

function Article({ content }: { content: ContentDetail }) {
  const { t } = useLingui();
  const { title, image, bodyMarkdown, categoryKind } = content;
  const blocks = useMemo(() => parseMarkdown(bodyMarkdown), [bodyMarkdown]);
  const category = categoryKind && categoryName(categoryKind);
  return (
    <Stack role="article" gap="xl">
      <Stack gap="sm">
        <Text variant="label" color={accentOf(content)}>
          {kickerOf(content)}
        </Text>
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Byline content={content} />
      </Stack>
      {image && (
        <ServerPicture
          photo={image}
          variant="full"
          label={image.description}
          // A tall picture is cropped to a square, so that the words are never far away.
          style={[styles.picture, { aspectRatio: Math.max(1, image.width / image.height) }]}
        />
      )}
      <Prose blocks={blocks} accent={accentOf(content)} />
      {categoryKind && (
        <Inline>
          <Button
            variant="secondary"
            icon="list-checks"
            label={t`Open the ${category} checklist`}
            onPress={() => openCategory(categoryKind)}
          />
        </Inline>
      )}
    </Stack>
  );
}

function ReadNext({ id }: { id: string }) {
  const { t } = useLingui();
  const { items = [] } = usePaged('GET /api/content', { query: {} });
  const next = items[(items.findIndex((each) => each.id === id) + 1) % items.length];
  if (!next || next.id === id) return null;
  return (
    <Section title={t`Read next`} style={styles.next}>
      <ContentCard content={next} />
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.card },
  next: { marginTop: space.xl },
});
