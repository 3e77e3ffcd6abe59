export { WelcomeScreen as default } from '@/lazy-screens';
