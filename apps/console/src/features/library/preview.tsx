import { useLingui } from '@lingui/react/macro';
import type { ContentDraft, EditedContent } from '@tidy/api';
import { readingMinutes } from '@tidy/domain';
import { parseMarkdown, type Block, type Inline } from '@tidy/markdown';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { kicker, readingTime } from './labels.tsx';

const INLINE_TAGS = { strong: 'strong', emphasis: 'em', strike: 's' } as const;

function inline(node: Inline, key: number): ReactNode {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'code':
      return <code key={key}>{node.text}</code>;
    case 'link':
      return (
        <a key={key} href={node.href} target="_blank" rel="noreferrer">
          {node.children.map(inline)}
        </a>
      );
    default: {
      const Tag = INLINE_TAGS[node.type];
      return <Tag key={key}>{node.children.map(inline)}</Tag>;
    }
  }
}

function block(node: Block, key: number): ReactNode {
  switch (node.type) {
    case 'paragraph':
      return <p key={key}>{node.children.map(inline)}</p>;
    // One level down, since the page has a title of its own above the article's.
    case 'heading':
      return node.level === 2 ? (
        <h3 key={key}>{node.children.map(inline)}</h3>
      ) : (
        <h4 key={key} className="heading">
          {node.children.map(inline)}
        </h4>
      );
    case 'list': {
      const items = node.items.map((item, index) => <li key={index}>{item.map(block)}</li>);
      return node.start === null ? (
        <ul key={key}>{items}</ul>
      ) : (
        <ol key={key} start={node.start}>
          {items}
        </ol>
      );
    }
    case 'quote':
      return (
        <blockquote key={key} className="quotation">
          {node.blocks.map(block)}
        </blockquote>
      );
    case 'code':
      return <pre key={key}>{node.text}</pre>;
    case 'rule':
      return <hr key={key} />;
  }
}

interface PreviewProps {
  label: string;
  draft: ContentDraft;
  image: EditedContent['image'];
}

/** The tree that the app draws, at a phone's width. */
export function Preview({ label, draft, image }: PreviewProps): ReactNode {
  const { t } = useLingui();
  const source = useDeferredValue(draft.bodyMarkdown);
  const body = useMemo(() => parseMarkdown(source).map(block), [source]);
  const tint: Record<string, string> = { '--tint': `var(--${draft.categoryKind ?? 'accent'})` };
  return (
    <section aria-label={label} className="field">
      <p className="label">{label}</p>
      <article className="phone stack as-typed" style={tint}>
        <header>
          <p className="kicker">{kicker(draft)}</p>
          <h2 className="title">{draft.title || t`Untitled`}</h2>
          <p className="small">{readingTime(readingMinutes(source))}</p>
        </header>
        {image?.id === draft.imageId && (
          <img
            src={image.url}
            alt={draft.imageDescription}
            style={{ aspectRatio: Math.max(1, image.width / image.height) }}
          />
        )}
        {body}
      </article>
    </section>
  );
}
