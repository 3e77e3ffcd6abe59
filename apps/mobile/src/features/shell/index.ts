export { AppRoot } from './app-root';
export { CrashScreen } from './crash-screen';
export { Guard } from './guard';
export { JourneyGate } from './journey-gate';
export { lazyScreen } from './lazy-screen';
export { NotFoundScreen } from './not-found-screen';
export { ScreenStack } from './screen-stack';
