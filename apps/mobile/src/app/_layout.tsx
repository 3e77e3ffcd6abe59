export { AppRoot as default, CrashScreen as ErrorBoundary } from '@/features/shell';
