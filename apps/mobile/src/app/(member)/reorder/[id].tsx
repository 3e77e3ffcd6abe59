export { ReorderScreen as default } from '@/features/checklists';
