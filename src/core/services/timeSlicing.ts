const SLICE_DURATION_MS = 30;

export interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export class AbortError extends Error {
  constructor() {
    super('The task was aborted through its signal');
    this.name = 'AbortError';
  }
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task` in slices, so that touches and rendering continue. The generator yields its completed
 * fraction wherever it may be suspended or aborted.
 */
export async function runInSlices<Result>(
  task: Generator<number, Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let sliceStartMs = Date.now();
  for (;;) {
    throwIfAborted(signal);
    const step = task.next();
    if (step.done) {
      onProgress?.(1);
      return step.value;
    }
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
}
