import { useLingui } from '@lingui/react/macro';
import type { Comment } from '@tidy/api';
import { textProblem, textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, useJsonDraft } from '@/data/drafts';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { communityFailure } from '@/features/community';
import { newId } from '@/platform/ids';
import { Button, characterCount, size, space, textError, TextField } from '@/ui';
import { useAfterRules } from './rules-sheet';

interface CommentFormProps {
  postId: string;
  onSent: (comment: Comment) => void;
}

export function CommentForm({ postId, onSent }: CommentFormProps): ReactElement {
  const { t } = useLingui();
  const { api } = useRemoteClient();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const [text, setText, discardText] = useDraft(`comment.${postId}`);
  const [tried, setTried, discardTry] = useJsonDraft<{ id: string; text: string } | null>(
    `comment-try.${postId}`,
    null,
  );
  const problem = textProblem(textRules.comment, text);
  const { failure } = request;

  async function send(): Promise<void> {
    // The same words go under the same id, so sending them again never doubles them.
    const body = tried?.text === text ? tried : { id: newId(), text };
    setTried(body);
    const comment = await api('POST /api/posts/:id/comments', { params: { id: postId }, body });
    discardText();
    discardTry();
    onSent(comment);
  }

  const [start, rulesSheet] = useAfterRules(() => request.run(send));
  return (
    <>
      <TextField
        multiline
        label={t`Add a comment`}
        readOnly={request.busy}
        error={problem === 'blank' ? undefined : (textError(textRules.comment, text) ?? failure)}
        count={characterCount(textRules.comment, text)}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {text !== '' && (
        <View style={styles.send}>
          <Button
            icon="send"
            label={failure ? t`Retry` : t`Send`}
            disabled={problem !== null || offline}
            busy={request.busy}
            onPress={start}
          />
        </View>
      )}
      {rulesSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.control, maxHeight: size.textArea, paddingVertical: space.sm },
  send: { alignItems: 'flex-end' },
});
