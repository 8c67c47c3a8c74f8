import { createContext } from 'react';

/**
 * False inside a screen that another one covers. Data hooks pause there and catch up on return, so
 * that an edit on the top screen does not re-render the stack under it.
 */
export const ScreenFocusContext = createContext(true);
