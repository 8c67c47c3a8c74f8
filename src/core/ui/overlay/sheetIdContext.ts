import { createContext } from 'react';

/** The id of the enclosing sheet, or undefined outside any sheet. */
export const SheetIdContext = createContext<string | undefined>(undefined);
