import { createContext, useContext, useEffect } from 'react';

/** Adds its argument to the enclosing guard's count of invalid fields. */
export const InvalidFieldContext = createContext<((delta: 1 | -1) => void) | undefined>(undefined);

/** Counts the calling field in the enclosing `InvalidFieldGuard`, if any, while `isInvalid`. */
export function useInvalidFieldReport(isInvalid: boolean): void {
  const changeInvalidCount = useContext(InvalidFieldContext);
  useEffect(() => {
    if (!isInvalid) return;
    changeInvalidCount?.(1);
    return () => changeInvalidCount?.(-1);
  }, [isInvalid, changeInvalidCount]);
}
