import type { CategoryKind } from '../categories.ts';
import { books } from './books.ts';
import { clothing } from './clothing.ts';
import { komono } from './komono.ts';
import { papers } from './papers.ts';
import { sentimental } from './sentimental.ts';
import type { SubCategoryTemplate } from './template.ts';

export const defaultChecklist: Readonly<Record<CategoryKind, readonly SubCategoryTemplate[]>> = {
  clothing,
  books,
  papers,
  komono,
  sentimental,
};
