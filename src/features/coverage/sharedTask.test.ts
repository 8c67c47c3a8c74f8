import { SharedTask } from './sharedTask';

function createCountingTask() {
  const steps = [];
  function* recordSteps() {
    for (const step of [1, 2, 3]) {
      steps.push(step);
      yield step / 3;
    }
    return steps;
  }
  return new SharedTask(recordSteps());
}

it('finishes a started task without repeating a step', () => {
  const task = createCountingTask();
  const slices = task.resume();
  slices.next();
  slices.next();

  expect(task.finish()).toEqual([1, 2, 3]);
});

it('gives the result to a caller that was suspended while another finished the task', () => {
  const task = createCountingTask();
  const slices = task.resume();
  slices.next();

  task.finish();

  expect(slices.next()).toEqual({ done: true, value: [1, 2, 3] });
});
