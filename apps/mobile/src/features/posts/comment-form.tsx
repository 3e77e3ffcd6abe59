import { useLingui } from '@lingui/react/macro';
import type { Comment } from '@tidy/api';
import { textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForm } from '@/data/forms/use-form';
import { useOffline, useRemoteClient } from '@/data/remote';
import { newId } from '@/platform/runtime/ids';
import { Button, FormFields, size, space, TextField } from '@/ui';
import { EarlierTryArrived, sendingFailure } from './earlier-try';
import { EarlierTrySheet } from './earlier-try-sheet';
import { useAfterRules } from './rules-sheet';

interface CommentFormProps {
  postId: string;
  onSent: (comment: Comment) => void;
}

export function CommentForm({ postId, onSent }: CommentFormProps): ReactElement {
  const { t } = useLingui();
  const { api } = useRemoteClient();
  const offline = useOffline();
  const form = useForm({
    draft: `comment.${postId}`,
    stored: { text: '' },
    rules: { text: textRules.comment },
    async send({ values: { text }, attempt }) {
      // Every try goes under one id, and the server answers with the first that arrived.
      const tried = attempt<{ id: string }>().read();
      const body = { id: tried?.id ?? newId(), text };
      attempt().write({ id: body.id });
      const comment = await api('POST /api/posts/:id/comments', { params: { id: postId }, body });
      onSent(comment);
      if (tried && comment.text !== text) throw new EarlierTryArrived(comment.id);
    },
    explain: sendingFailure,
  });
  const { failure } = form;
  const field = form.text('text');

  const [start, rulesSheet] = useAfterRules(form.submit);
  return (
    <>
      <FormFields form={form}>
        <TextField
          multiline
          label={t`Add a comment`}
          {...field}
          error={field.error ?? failure}
          // Emptying the field gives that comment up, and what is typed next is another.
          onChangeText={(text) => (text === '' ? form.discard() : form.change({ text }))}
          style={styles.input}
        />
      </FormFields>
      {form.changed && (
        <View style={styles.send}>
          <Button
            icon="send"
            label={failure ? t`Retry` : t`Send`}
            disabled={!form.valid || offline}
            busy={form.busy}
            onPress={start}
          />
        </View>
      )}
      {rulesSheet}
      <EarlierTrySheet kind="comment" form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.control, maxHeight: size.textArea, paddingVertical: space.sm },
  send: { alignItems: 'flex-end' },
});
