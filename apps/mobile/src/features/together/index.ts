export { JoinScreen } from './join-screen';
export { JourneyLinkScreen } from './journey-link-screen';
export { JourneysScreen } from './journeys-screen';
export { LeftNotice } from './left-notice';
export { TogetherScreen } from './together-screen';
