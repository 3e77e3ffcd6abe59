// Declares them at the start, so that the web fetches them all once its first screen is drawn.
import '@/lazy-screens';

export { AppRoot as default, CrashScreen as ErrorBoundary } from '@/features/shell';
