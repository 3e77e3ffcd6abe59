export { ContentList } from './content-list.tsx';
export { ContentPage } from './content-page.tsx';
