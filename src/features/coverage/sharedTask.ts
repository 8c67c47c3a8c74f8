/** A computation that runs once, whether its callers advance it in slices or finish it at once. */
export class SharedTask<Result> {
  private step: IteratorResult<number, Result> = { done: false, value: 0 };

  constructor(private readonly task: Generator<number, Result>) {}

  isDone(): boolean {
    return this.step.done === true;
  }

  /** Continues from wherever any caller left off. */
  *resume(): Generator<number, Result> {
    while (!this.step.done) {
      yield this.step.value;
      if (!this.step.done) this.step = this.task.next();
    }
    return this.step.value;
  }

  finish(): Result {
    while (!this.step.done) this.step = this.task.next();
    return this.step.value;
  }
}
