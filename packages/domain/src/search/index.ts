export { homesInUse, suggestHomes, type Home } from './homes.ts';
export { noteExcerpt, search, searchIndex, type SearchEntry } from './items.ts';
