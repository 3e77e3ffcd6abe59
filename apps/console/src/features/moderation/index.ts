export { LogPage } from './log-page.tsx';
export { QueuePage, useWaitingCount } from './queue-page.tsx';
export { WordsPage } from './words-page.tsx';
