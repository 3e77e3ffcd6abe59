import { Lexer, type Token, type TokensList } from 'marked';

export const MAX_NESTING = 8;

/** marked pairs marks in quadratic time, and no real paragraph has this many. */
const MAX_MARKS_PER_PARAGRAPH = 300;

/** Leaves as plain text whatever would overflow the stack or stall a phone. */
export class BoundedLexer extends Lexer {
  private depth = 0;

  override blockTokens(source: string, tokens?: Token[], clipped?: boolean): Token[];
  override blockTokens(source: string, tokens?: TokensList, clipped?: boolean): TokensList;
  override blockTokens(source: string, tokens: Token[] = [], clipped?: boolean): Token[] {
    return this.nested(source, tokens, () => super.blockTokens(source, tokens, clipped));
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    const marks = source.match(/[*_~`[<]/g)?.length ?? 0;
    if (marks > MAX_MARKS_PER_PARAGRAPH) return withText(tokens, source);
    return this.nested(source, tokens, () => super.inlineTokens(source, tokens));
  }

  private nested(source: string, tokens: Token[], lex: () => Token[]): Token[] {
    if (this.depth >= MAX_NESTING) return withText(tokens, source);
    this.depth += 1;
    const lexed = lex();
    this.depth -= 1;
    return lexed;
  }
}

function withText(tokens: Token[], text: string): Token[] {
  tokens.push({ type: 'text', raw: text, text });
  return tokens;
}
