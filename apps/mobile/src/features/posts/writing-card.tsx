import { useLingui } from '@lingui/react/macro';
import type { Comment, Post } from '@tidy/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberLink, useTimeAgo } from '@/features/community';
import { Card, Notice, space } from '@/ui';
import { WritingOptions } from './writing-options';

interface WritingCardProps {
  writing: Post | Comment;
  /** Follows the time, beneath the author's name. */
  detail?: ReactNode;
  children: ReactNode;
}

/** What a post and a comment share: who wrote it and when, its menu, and whether it is held. */
export function WritingCard({ writing, detail, children }: WritingCardProps): ReactElement {
  const { t } = useLingui();
  const time = useTimeAgo(writing.createdAt);
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.top}>
        <MemberLink
          member={writing.author}
          detail={
            <>
              {time}
              {detail}
            </>
          }
        />
        <WritingOptions writing={writing} />
      </View>
      {writing.held && (
        <Notice
          icon="eye-off"
          title={t`Waiting for an editor`}
          body={t`It has a word that our editors look at first. Until they have, only you can see it.`}
        />
      )}
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
});
