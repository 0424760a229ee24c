import { createContext } from 'react';

// False inside a native window that cannot yet bring up the keyboard.
export default createContext(true);
