export { homesInUse, suggestHomes } from './homes.ts';
export { noteExcerpt, search, searchIndex, type SearchEntry } from './items.ts';
