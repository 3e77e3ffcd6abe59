import { textRules } from '@tidy/domain';
import { decodeHTMLStrict } from 'entities/decode';
import type { MarkedToken, Token } from 'marked';
import { BoundedLexer } from './bounded-lexer.ts';
import { isAllowedLink } from './links.ts';
import type { Block, Inline } from './tree.ts';

/** In UTF-16 units: room for the longest article that can be saved, with plenty of emoji. */
const MAX_PARSED_LENGTH = 2 * textRules.contentBody.max;

const plain = (text: string): Inline => ({ type: 'text', text });
const plainParagraph = (text: string): Block => ({ type: 'paragraph', children: [plain(text)] });

/** Only an extension makes tokens of other types, and none is installed. */
const isBuiltIn = (_token: Token): _token is MarkedToken => true;

/** Markdown as a tree that is safe to draw. Markup outside that tree stays visible as text. */
export function parseMarkdown(source: string): Block[] {
  if (source.length > MAX_PARSED_LENGTH) return [plainParagraph(source)];
  return toBlocks(new BoundedLexer({ gfm: true, breaks: true }).lex(source));
}

function toBlocks(tokens: Token[]): Block[] {
  return tokens.filter(isBuiltIn).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'space':
      case 'def':
      case 'checkbox':
        return [];
      case 'heading':
        return {
          type: 'heading',
          level: token.depth <= 2 ? 2 : 3,
          children: toInlines(token.tokens),
        };
      case 'paragraph':
      case 'text':
        return { type: 'paragraph', children: toInlines(token.tokens ?? [token]) };
      case 'list': {
        const items = token.items.map((item) => toBlocks(item.tokens));
        return { type: 'list', start: token.start === '' ? null : token.start, items };
      }
      case 'blockquote':
        return { type: 'quote', blocks: toBlocks(token.tokens) };
      case 'code':
        return { type: 'code', text: token.text };
      case 'table':
        return { type: 'code', text: token.raw.trimEnd() };
      case 'hr':
        return { type: 'rule' };
      default:
        return plainParagraph(token.raw.trimEnd());
    }
  });
}

function toInlines(tokens: Token[]): Inline[] {
  return tokens.filter(isBuiltIn).flatMap((token): Inline | Inline[] => {
    switch (token.type) {
      case 'text':
        return plain(decodeHTMLStrict(token.raw));
      case 'escape':
        return plain(token.text);
      case 'br':
        return plain('\n');
      case 'codespan':
        return { type: 'code', text: token.text };
      case 'strong':
        return { type: 'strong', children: toInlines(token.tokens) };
      case 'em':
        return { type: 'emphasis', children: toInlines(token.tokens) };
      case 'del':
        return { type: 'strike', children: toInlines(token.tokens) };
      case 'link': {
        const href = decodeHTMLStrict(token.href);
        const children = toInlines(token.tokens);
        return isAllowedLink(href) ? { type: 'link', href, children } : children;
      }
      // A remote image would tell its host who reads the article.
      case 'image':
        return plain(decodeHTMLStrict(token.text));
      case 'checkbox':
        return [];
      default:
        return plain(token.raw);
    }
  });
}
