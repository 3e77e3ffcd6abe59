export { homesInUse, suggestHomes, type Home } from './homes.ts';
export { noteExcerpt, searchIn, searchIndex, type Search, type SearchEntry } from './items.ts';
