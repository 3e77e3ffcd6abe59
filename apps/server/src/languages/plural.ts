import type { Language } from '@tidy/domain/languages';

type Forms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

/** Picks a count's form by the language's rules, and writes the count in place of `#`. */
export function pluralIn(language: Language): (count: number, forms: Forms) => string {
  const rules = new Intl.PluralRules(language);
  return (count, forms) =>
    (forms[rules.select(count)] ?? forms.other).replace('#', count.toLocaleString(language));
}
