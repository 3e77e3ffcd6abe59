import { Trans, useLingui } from '@lingui/react/macro';
import type { ContentDraft } from '@tidy/api';
import { CATEGORY_KINDS, textRules, type CategoryKind } from '@tidy/domain';
import { ImagePlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { failureMessage, textError } from '../../data/messages.ts';
import { useAction } from '../../data/use-action.ts';
import { Button, FileButton } from '../../ui/button.tsx';
import { Chips } from '../../ui/chips.tsx';
import { ErrorLine, Field } from '../../ui/field.tsx';
import { Locked } from '../../ui/locked.ts';
import type { DraftSaver } from './draft-saver.ts';
import { categoryName, kindName } from './labels.tsx';
import { uploadPicture } from './upload-picture.ts';

interface DraftFormProps {
  saver: DraftSaver;
  /** A draft may lack its title and text until someone tries to publish it. */
  required: boolean;
}

export function DraftForm({
  saver: { store, edit, addPicture },
  required,
}: DraftFormProps): ReactNode {
  const { t } = useLingui();
  const { draft, uploading, publishing } = useStore(store);
  const upload = useAction((file: File) => addPicture(uploadPicture(file)), { inForm: true });
  const categories = CATEGORY_KINDS.map((kind): [CategoryKind, string] => [
    kind,
    categoryName(kind),
  ]);
  const descriptionError = textError(textRules.imageDescription, draft.imageDescription);
  const missing = (text: string): boolean => required && !text.trim();
  return (
    <Locked value={publishing}>
      <Field
        label={t`Title`}
        value={draft.title}
        onChange={(title) => edit({ title })}
        error={
          missing(draft.title)
            ? t`Write a title before you publish.`
            : textError(textRules.contentTitle, draft.title)
        }
      />
      <div className="row choices">
        <Chips<ContentDraft['kind']>
          label={t`Kind`}
          options={[
            ['article', kindName('article')],
            ['news', kindName('news')],
          ]}
          value={draft.kind}
          onChange={(kind) => edit({ kind })}
        />
        <Chips<CategoryKind | null>
          label={t`Category`}
          options={[[null, t`None`], ...categories]}
          value={draft.categoryKind}
          onChange={(categoryKind) => edit({ categoryKind })}
        />
      </div>
      <div className="row">
        <FileButton
          icon={ImagePlus}
          accept="image/jpeg,image/png,image/webp"
          busy={uploading}
          onFile={upload.mutate}
        >
          {draft.imageId ? t`Replace picture` : t`Add a picture`}
        </FileButton>
        {draft.imageId && (
          <Button look="quiet" busy={uploading} onClick={() => edit({ imageId: null })}>
            <Trans>Remove picture</Trans>
          </Button>
        )}
      </div>
      {upload.error && <ErrorLine>{failureMessage(upload.error)}</ErrorLine>}
      {(draft.imageId ?? descriptionError) && (
        <Field
          label={t`Picture description`}
          hint={t`For members who cannot see it.`}
          value={draft.imageDescription}
          onChange={(imageDescription) => edit({ imageDescription })}
          error={descriptionError}
        />
      )}
      <Field
        label={t`Text`}
        rows={18}
        value={draft.bodyMarkdown}
        onChange={(bodyMarkdown) => edit({ bodyMarkdown })}
        error={
          missing(draft.bodyMarkdown)
            ? t`Write some text before you publish.`
            : textError(textRules.contentBody, draft.bodyMarkdown)
        }
        hint={t`## Heading, **bold**, *italic*, - list, > quotation, [link](https://example.com) or [screen](/checklists/books)`}
      />
    </Locked>
  );
}
