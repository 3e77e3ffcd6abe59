import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Post } from '@tidy/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline, useToggle } from '@/data/remote';
import { communityFailure } from '@/features/community';
import { Icon, opacity, showToast, size, space, Text, Touchable } from '@/ui';
import { useOpenPost } from './use-open-post';

/** The heart with its count, and the way to the comments. */
export function PostResponses({ post, opens }: { post: Post; opens: boolean }): ReactElement {
  const open = useOpenPost(post);
  const { t } = useLingui();
  const disabled = useOffline() || post.held;
  const [encouraged, flip] = useToggle({
    path: '/api/posts/:id/encouragement',
    id: post.id,
    on: post.encouraged,
    onError: (error) => showToast(communityFailure(error)),
  });
  const count = post.encourageCount + Number(encouraged) - Number(post.encouraged);
  const color = encouraged ? 'clothing' : 'soft';
  const comments = plural(post.commentCount, { one: '# comment', other: '# comments' });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={encouraged}
        aria-label={t`Encourage, ${count} so far`}
        disabled={disabled}
        onPress={flip}
        style={[styles.response, disabled && styles.disabled]}
      >
        <Icon name="heart" color={color} filled={encouraged} />
        <Text color={color}>{count}</Text>
      </Touchable>
      {opens && (
        <Touchable role="link" aria-label={comments} onPress={open} style={styles.response}>
          <Icon name="message-circle" color="soft" />
          <Text color="soft">{post.commentCount}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, marginStart: -space.sm },
  response: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
  disabled: { opacity: opacity.disabled },
});
