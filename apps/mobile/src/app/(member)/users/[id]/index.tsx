export { MemberScreen as default } from '@/lazy-screens';
