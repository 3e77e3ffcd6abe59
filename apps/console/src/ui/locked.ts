import { createContext } from 'react';

/** True inside a form that is being sent. Its fields and buttons then ignore the editor. */
export const Locked = createContext(false);
