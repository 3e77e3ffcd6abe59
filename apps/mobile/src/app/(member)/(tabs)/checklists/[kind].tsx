export { CategoryScreen as default } from '@/features/checklists';
