export { MemberTabs as default } from '@/features/navigation';
