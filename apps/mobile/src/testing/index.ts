export { accountOf, addMember, backend, sendMail } from './backend';
export { fill, pickDay, press, signInByLink } from './gestures';
export { mockApi, refuse } from './mock-api';
export { leaveAndReturn, pass, setDiskFull, setOnline, setTimeZone } from './phone';
export { renderApp } from './render-app';
