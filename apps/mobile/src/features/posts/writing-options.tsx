import { useLingui } from '@lingui/react/macro';
import type { Comment, Post } from '@tidy/api';
import { isolateName } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useUser } from '@/data/session';
import { communityFailure, deleteWriting, ReportSheet } from '@/features/community';
import { serverUrl } from '@/platform/runtime/server-url';
import { shareLink } from '@/platform/sharing/share-link';
import { ConfirmDialog, IconButton, Menu, showToast, space } from '@/ui';

type Writing = Post | Comment;

interface WritingOptionsProps {
  writing: Writing;
  onDeleted?: () => void;
}

/** The menu of a post or a comment. It holds on to its target, as a list may reuse the row. */
export function WritingOptions({ writing, onDeleted }: WritingOptionsProps): ReactElement | null {
  const { t } = useLingui();
  const userId = useUser().id;
  const offline = useOffline();
  const [open, setOpen] = useState<{ sheet: 'menu' | 'report' | 'delete'; target: Writing }>();
  const target = open?.target ?? writing;
  const isPost = !('postId' in target);
  const name = isolateName(target.author.displayName);
  const title = isPost ? t`Options for ${name}’s post` : t`Options for ${name}’s comment`;
  const close = (): void => setOpen(undefined);

  async function share(): Promise<void> {
    const url = `${serverUrl}/posts/${target.id}`;
    const outcome = await shareLink(url).catch(() => 'failed' as const);
    close();
    if (outcome === 'copied') showToast(t`Link copied. Only members can open it.`);
    if (outcome === 'failed') showToast(t`The link could not be shared. It is ${url}`);
  }

  return (
    <View style={styles.corner}>
      <IconButton
        label={title}
        icon="ellipsis"
        color="soft"
        disabled={offline && (!isPost || target.held)}
        onPress={() => setOpen({ sheet: 'menu', target })}
      />
      {open?.sheet === 'menu' && (
        <Menu
          title={title}
          onClose={close}
          actions={[
            isPost &&
              !target.held && {
                label: t`Share a link`,
                icon: 'link',
                staysOpen: true,
                onPress: () => void share(),
              },
            !offline &&
              target.author.id !== userId && {
                label: t`Report`,
                icon: 'flag',
                onPress: () => setOpen({ sheet: 'report', target }),
              },
            !offline &&
              target.canDelete && {
                label: t`Delete`,
                icon: 'trash',
                destructive: true,
                onPress: () => setOpen({ sheet: 'delete', target }),
              },
          ]}
        />
      )}
      {open?.sheet === 'report' && (
        <ReportSheet
          targetType={isPost ? 'post' : 'comment'}
          targetId={target.id}
          onClose={close}
        />
      )}
      {open?.sheet === 'delete' && (
        <DeleteDialog target={target} onClose={close} onDeleted={onDeleted} />
      )}
    </View>
  );
}

interface DeleteDialogProps extends Pick<WritingOptionsProps, 'onDeleted'> {
  target: Writing;
  onClose: () => void;
}

function DeleteDialog({ target, onClose, onDeleted }: DeleteDialogProps) {
  const { t } = useLingui();
  const client = useRemoteClient();
  const request = useRequest(communityFailure);
  const isPost = !('postId' in target);

  async function remove(): Promise<void> {
    await deleteWriting(client, isPost ? 'post' : 'comment', target.id);
    onClose();
    onDeleted?.();
    showToast(isPost ? t`Post deleted` : t`Comment deleted`);
  }

  const warning = isPost
    ? t`Its comments go with it, and this can’t be undone. The photos in your checklists stay.`
    : t`This can’t be undone.`;
  return (
    <ConfirmDialog
      destructive
      title={isPost ? t`Delete this post?` : t`Delete this comment?`}
      body={request.failure ?? warning}
      confirmLabel={t`Delete`}
      busy={request.busy}
      onConfirm={() => request.run(remove)}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({ corner: { marginEnd: -space.md } });
