import { createContext } from 'react';

// True under a training order, so that every screen, sheet and dialog says so.
export default createContext(false);
