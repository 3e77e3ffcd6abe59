export { ReorderScreen } from './reorder-screen';
