export { homesInUse, suggestHomes, type Home } from './homes.ts';
export { noteExcerpt, searchIndex, type SearchEntry } from './items.ts';
export { searchIn, type Search } from './matching.ts';
