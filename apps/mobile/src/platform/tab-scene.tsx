/** Goes around each tab's screens. A phone detaches the tabs behind the open one by itself. */
export { Fragment as TabScene } from 'react';
