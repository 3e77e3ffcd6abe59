export { ContentCard } from './content-card';
export { ContentScreen } from './content-screen';
export { LibraryScreen } from './library-screen';
export { Prose } from './prose';
