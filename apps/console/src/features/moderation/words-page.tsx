import { Trans, useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { textRules } from '@tidy/domain';
import { SpellCheck, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { textError } from '../../data/messages.ts';
import { api } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { Field, Form } from '../../ui/field.tsx';
import { Empty, Loaded, Page } from '../../ui/page.tsx';
import { showToast } from '../../ui/toast.tsx';

const addWords = (words: string[]): Promise<void> =>
  api('POST /api/editor/words', { body: { words } });

const entriesIn = (typed: string): string[] =>
  typed
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

export function WordsPage(): ReactNode {
  const { t } = useLingui();
  const query = useQuery({ queryKey: ['words'], queryFn: () => api('GET /api/editor/words') });
  const form = useForm({
    stored: { typed: '' },
    check: ({ typed }) => ({
      typed: entriesIn(typed)
        .map((entry) => textError(textRules.listedWord, entry))
        .find(Boolean),
    }),
    send: ({ values }) => addWords(entriesIn(values.typed)),
  });
  const field = form.field('typed');
  const putBack = useAction(addWords);
  const remove = useAction(
    ({ id }: { id: string; word: string }) =>
      api('DELETE /api/editor/words/:id', { params: { id } }),
    {
      onDone: (_, { word }) => showToast(t`Removed ${word}`, () => putBack.mutate([word])),
    },
  );

  return (
    <Page
      title={t`Word list`}
      lead={t`A new post or comment with one of these waits in Reports, and its author is told so. Only whole words count, whatever their case or accents.`}
    >
      <Form {...form}>
        <Field
          label={t`Words or phrases`}
          hint={t`One to a line, or with commas between them.`}
          rows={2}
          {...field}
          error={field.error ?? form.failure}
        />
        <div>
          <Button
            look="primary"
            type="submit"
            busy={entriesIn(field.value).length === 0 || field.error !== undefined}
          >
            <Trans>Add</Trans>
          </Button>
        </div>
      </Form>
      <Loaded query={query}>
        {({ words }) =>
          words.length === 0 ? (
            <Empty icon={SpellCheck} title={t`No words yet`}>
              <Trans>Until you add one, nothing is held.</Trans>
            </Empty>
          ) : (
            <ul className="row words">
              {words.map(({ id, word }) => (
                <li key={id}>
                  {word}
                  <Button
                    look="quiet"
                    icon={X}
                    aria-label={t`Remove ${word}`}
                    onClick={() => remove.mutate({ id, word })}
                  />
                </li>
              ))}
            </ul>
          )
        }
      </Loaded>
    </Page>
  );
}
