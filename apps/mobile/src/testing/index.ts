export { accountOf, addMember, backend, sendMail } from './backend';
export { fill, pickDay, press, signInByLink, tapSpot } from './gestures';
export { addContent, addNotification } from './member-routes';
export { mockApi, refuse } from './mock-api';
export { leaveAndReturn, pass, setDiskFull, setOnline, setTimeZone } from './phone';
export { renderApp } from './render-app';
export { addGuest, addInvitation } from './together-routes';
export { addPost } from './post-routes';
export { holdBack, loseReplies } from './interruptions';
