import { useLingui } from '@lingui/react/macro';
import type { Comment, Post } from '@tidy/api';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MemberLink, useTimeAgo } from '@/features/community';
import { Card, Notice, space, stroke, themedStyles } from '@/ui';
import { WritingOptions } from './writing-options';

interface WritingCardProps {
  writing: Post | Comment;
  /** Follows the time, beneath the author's name. */
  detail?: ReactNode;
  /** Sets it off as the one that the user came for. */
  highlighted?: boolean;
  onDeleted?: () => void;
  children: ReactNode;
}

/** What a post and a comment share: who wrote it and when, its menu, and whether it is held. */
export function WritingCard(props: WritingCardProps): ReactElement {
  const { writing, detail, highlighted, onDeleted, children } = props;
  const styles = useStyles();
  const { t } = useLingui();
  const time = useTimeAgo(writing.createdAt);
  return (
    <Card role="article" style={[styles.card, highlighted && styles.highlighted]}>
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
        <WritingOptions writing={writing} onDeleted={onDeleted} />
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

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { borderColor: colors.accent, borderWidth: stroke.focus },
}));
