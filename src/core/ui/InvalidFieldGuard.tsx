import { useReducer, type ReactNode } from 'react';
import { InvalidFieldContext } from './form/invalidFieldContext';
import { useDiscardGuard } from './useDiscardGuard';

export const INVALID_FIELD_MESSAGE = 'The value marked in red was not saved. The others were.';

/** For a screen that stores each valid edit at once: asks before leaving with an invalid number. */
export function InvalidFieldGuard({ children }: { children: ReactNode }) {
  const [invalidCount, changeInvalidCount] = useReducer(
    (count: number, delta: 1 | -1) => count + delta,
    0,
  );
  useDiscardGuard(invalidCount > 0, INVALID_FIELD_MESSAGE);
  return <InvalidFieldContext value={changeInvalidCount}>{children}</InvalidFieldContext>;
}
