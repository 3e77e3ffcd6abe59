import { useLingui } from '@lingui/react/macro';
import type { Post } from '@tidy/api';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { categoryName } from '@/features/journeys';
import { space, Stack, Text, Touchable } from '@/ui';
import { PostPhotos } from './post-photos';
import { PostResponses } from './post-responses';
import { useOpenPost } from './use-open-post';
import { WritingCard } from './writing-card';

interface PostCardProps {
  post: Post;
  /** On its own screen, where the text is never cut short and leads nowhere. */
  whole?: boolean;
  onDeleted?: () => void;
}

const LINES_IN_A_LIST = 8;
/** A longer question would be a wall of heading. */
const SHORT_QUESTION = 140;

export const PostCard = memo(function PostCard({ post, whole = false, onDeleted }: PostCardProps) {
  const { t } = useLingui();
  const open = useOpenPost(post);
  const { type, text, categoryKind, photos } = post;
  const variant = type === 'question' && text.length <= SHORT_QUESTION ? 'heading' : 'body';
  const detail = (
    <>
      {type === 'question' && ` · ${t`Question`}`}
      {categoryKind && ' · '}
      {categoryKind && (
        <Text variant="small" color={categoryKind}>
          {categoryName(categoryKind)}
        </Text>
      )}
    </>
  );
  return (
    <WritingCard writing={post} detail={detail} onDeleted={onDeleted}>
      <Stack gap="sm" style={styles.body}>
        {text !== '' && whole && (
          <Text selectable variant={variant}>
            {text}
          </Text>
        )}
        {text !== '' && !whole && (
          <Touchable role="link" hitSlop={space.md} onPress={open}>
            <Text variant={variant} numberOfLines={LINES_IN_A_LIST}>
              {text}
            </Text>
          </Touchable>
        )}
        {photos.length > 0 && <PostPhotos photos={photos} />}
      </Stack>
      <PostResponses post={post} opens={!whole} />
    </WritingCard>
  );
});

const styles = StyleSheet.create({ body: { paddingBottom: space.xs } });
