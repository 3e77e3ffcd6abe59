export { useMigration } from './use-migration';
