import { Plural, Trans, useLingui } from '@lingui/react/macro';
import type { Decision, ModerationCase } from '@tidy/api';
import { isolateName } from '@tidy/domain';
import { useState, type ReactNode } from 'react';
import { formatMoment } from '../../data/messages.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { reasonName, targetTitle } from './labels.ts';

interface CaseCardProps {
  item: ModerationCase;
  busy: boolean;
  onDecide: (action: Decision['action']) => void;
}

export function CaseCard(props: CaseCardProps): ReactNode {
  const { t } = useLingui();
  const { targetType, author, state, post, reports, reportCount, listedWords, since } = props.item;
  const title = targetTitle(targetType, author.displayName);
  const postAuthor = isolateName(post?.authorName ?? '');
  const words = listedWords.join(', ');
  return (
    <article className="card stack" aria-label={title}>
      <div className="row">
        <div className="grow">
          <h2>{title}</h2>
          <p className="small">{formatMoment(since)}</p>
        </div>
        {reportCount > 0 && (
          <span className="badge waiting">
            <Plural value={reportCount} one="# report" other="# reports" />
          </span>
        )}
        {state === 'held' && (
          <span className="badge waiting">
            <Trans>Held for review</Trans>
          </span>
        )}
        {state === 'hidden' && (
          <span className="badge">
            <Trans>Hidden</Trans>
          </span>
        )}
        {author.suspended && (
          <span className="badge">
            <Trans>Member suspended</Trans>
          </span>
        )}
      </div>
      <Writing {...props.item} />
      {post && (
        <blockquote className="stack answered">
          <p className="small">{t`On this post by ${postAuthor}`}</p>
          <Writing {...post} />
        </blockquote>
      )}
      {(words || reports.length > 0) && (
        <ul className="notice grounds">
          {words && (
            <li>
              <Trans>On the word list: {words}</Trans>
            </li>
          )}
          {reports.map(({ id, reason, note, reporterName }) => (
            <li key={id}>
              <strong>{reasonName(reason)}</strong>{' '}
              <span className="small">{t`reported by ${reporterName}`}</span>
              <p className="as-typed">{note}</p>
            </li>
          ))}
        </ul>
      )}
      <Decisions {...props} />
    </article>
  );
}

function Writing({ text, photos }: Pick<ModerationCase, 'text' | 'photos'>): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {text && <p className="as-typed">{text}</p>}
      {photos.length > 0 && (
        <div className="row photos">
          {photos.map(({ url, thumbnailUrl }, index) => {
            const number = index + 1;
            return (
              <a key={url} href={url} target="_blank" rel="noreferrer">
                <img src={thumbnailUrl} alt={t`Photo ${number}, opens at full size`} />
              </a>
            );
          })}
        </div>
      )}
    </>
  );
}

function Decisions({ item, busy, onDecide }: CaseCardProps): ReactNode {
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
  const { targetType, state, reportCount, author } = item;
  const name = isolateName(author.displayName);
  const does = (action: Decision['action']) => ({ busy, onClick: () => onDecide(action) });
  return (
    <div className="row">
      {targetType !== 'profile' && state !== 'hidden' && (
        <Button look="primary" {...does('hide')}>
          <Trans>Hide</Trans>
        </Button>
      )}
      {state !== 'visible' && (
        <Button {...does('restore')}>{state === 'held' ? t`Approve` : t`Restore`}</Button>
      )}
      {reportCount > 0 && (
        <Button {...does('dismiss')}>
          <Trans>Dismiss</Trans>
        </Button>
      )}
      {author.suspended ? (
        <Button {...does('reinstate')}>
          <Trans>Reinstate</Trans>
        </Button>
      ) : (
        <Button look="danger" busy={busy} onClick={() => setAsking(true)}>
          <Trans>Suspend</Trans>
        </Button>
      )}
      {asking && (
        <Confirm
          destructive
          title={t`Suspend ${name}?`}
          action={t`Suspend`}
          onConfirm={() => onDecide('suspend')}
          onClose={() => setAsking(false)}
        >
          <Trans>
            Their profile, posts and comments leave the community until you reinstate them. Their
            cases leave this list, and the reports that they made are closed. Their checklists keep
            working.
          </Trans>
        </Confirm>
      )}
    </div>
  );
}
