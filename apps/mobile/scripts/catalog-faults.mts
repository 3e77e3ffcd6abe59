import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';

const PLURAL_CATEGORY = /^(zero|one|two|few|many|other)$/;

const isMessage = (value: unknown): value is CompiledMessage => Array.isArray(value);

/** The values, tags and cases that a message has, in a form that every language shares. */
function partsOf(message: CompiledMessage, needed: readonly string[]): string[] {
  return message.flatMap((token) => {
    if (typeof token === 'string')
      return token === '#' ? [token] : (token.match(/<\/?\w+\/?>/g) ?? []);
    const [name, kind, format] = token;
    if (typeof format !== 'object' || format === null) return [`{${token.join(', ')}}`];
    const cases = Object.entries(format).flatMap(([key, value]) =>
      isMessage(value) ? [{ key, parts: partsOf(value, needed) }] : [],
    );
    const isOptional = (key: string): boolean =>
      kind === 'plural' && PLURAL_CATEGORY.test(key) && !needed.includes(key);
    return cases.flatMap(({ key, parts }) => [
      ...(isOptional(key) ? [] : [`{${name}, ${kind}, ${key}}`]),
      // "One bag" may well be "1 bag" in another language, or the other way round.
      ...parts.filter((part) => part !== '#' || key === 'other'),
    ]);
  });
}

/** What is wrong with a translation, or undefined when it can stand in for its source. */
export function translationFault(
  source: string,
  translation: string,
  language: string,
): string | undefined {
  if (translation.trim() === '') return 'is missing';
  const needed = new Intl.PluralRules(language).select(1) === 'one' ? ['one', 'other'] : ['other'];
  const wanted = partsOf(compileMessageOrThrow(source), needed);
  let given: string[];
  try {
    given = partsOf(compileMessageOrThrow(translation), needed);
  } catch (error) {
    return `is not valid ICU: ${String(error).split('\n')[0]}`;
  }
  const lacking = wanted.find((part) => !given.includes(part));
  if (lacking) return `lacks ${lacking}`;
  const extra = given.find((part) => !wanted.includes(part));
  return extra && `has ${extra}, which the source has not`;
}
