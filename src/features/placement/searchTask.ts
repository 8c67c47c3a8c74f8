/** A computation that yields its completed fraction wherever it may be suspended or cancelled. */
export type SearchTask<Result = void> = Generator<number, Result>;

/** Maps the progress of `task` into `start` to `end`, and never lets it fall. */
export function* scaleProgress<Result>(task: SearchTask<Result>, start: number, end: number) {
  let fraction = 0;
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    if (step.value > fraction) fraction = step.value;
    yield start + (end - start) * fraction;
  }
}
