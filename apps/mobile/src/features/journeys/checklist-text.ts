import { i18n } from '@lingui/core';
import type { Item, SubCategory } from '@tidy/domain';

function templateText(templateKey: string | null, part: 'title' | 'tip'): string | undefined {
  const id = `checklist.${templateKey}.${part}`;
  // A newer server may send a default item that this version's catalog has never heard of.
  return templateKey !== null && id in i18n.messages ? i18n._(id) : undefined;
}

export function itemTitle({
  title,
  templateKey,
  renamed,
}: Pick<Item, 'title' | 'templateKey' | 'renamed'>): string {
  return renamed ? title : (templateText(templateKey, 'title') ?? title);
}

export function itemTip({ templateKey }: Item): string | undefined {
  return templateText(templateKey, 'tip');
}

export function subCategoryName({
  name,
  templateKey,
  renamed,
}: Pick<SubCategory, 'name' | 'templateKey' | 'renamed'>): string {
  return renamed ? name : (templateText(templateKey, 'title') ?? name);
}

/**
 * A default item cannot be renamed or deleted. The key is looked up, since a program can send any
 * text as one.
 */
export function isDefaultItem({ templateKey }: Item): boolean {
  return templateText(templateKey, 'title') !== undefined;
}
