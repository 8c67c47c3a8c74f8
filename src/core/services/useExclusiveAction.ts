import { useRef } from 'react';

/** Returns a function that starts `action` unless it is still running, as after a double tap. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
): (...parameters: Parameters) => void {
  const isRunning = useRef(false);
  return (...parameters) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void action(...parameters).finally(() => (isRunning.current = false));
  };
}
