export { EditProfileScreen as default } from '@/lazy-screens';
