/** A long computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 5;

export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/**
 * Starts task after delayMs, and returns to the event loop every SLICE_DURATION_MS so that input and
 * painting go on. Returns a function that cancels the task.
 */
export function runInSlices<Result>(
  task: Task<Result>,
  delayMs: number,
  onComplete: (result: Result) => void,
): () => void {
  let timer = setTimeout(runSlice, delayMs);

  function runSlice(): void {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) onComplete(step.value);
    else timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}
