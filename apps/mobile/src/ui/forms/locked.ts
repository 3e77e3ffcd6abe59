import { createContext } from 'react';

/** True inside a form that is being sent. Every control and field then ignores its user. */
export const Locked = createContext(false);
