import { runInSlices, runToCompletion } from './runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step advances the fake clock past the end of a slice. */
function* createSlowTask(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    jest.setSystemTime(Date.now() + 100);
    yield;
  }
  return 'result';
}

test('runToCompletion returns the result of the task', () => {
  expect(runToCompletion(createSlowTask(3))).toBe('result');
});

test('runInSlices returns to the event loop before a slow task completes', () => {
  const onComplete = jest.fn();
  runInSlices(createSlowTask(3), 0, onComplete);

  jest.runOnlyPendingTimers();

  expect(onComplete).not.toHaveBeenCalled();
});

test('runInSlices reports the result once', () => {
  const onComplete = jest.fn();
  runInSlices(createSlowTask(3), 0, onComplete);

  jest.runAllTimers();

  expect(onComplete.mock.calls).toEqual([['result']]);
});

test('a task that is cancelled between slices never completes', () => {
  const onComplete = jest.fn();
  const cancelTask = runInSlices(createSlowTask(3), 0, onComplete);
  jest.runOnlyPendingTimers();

  cancelTask();
  jest.runAllTimers();

  expect(onComplete).not.toHaveBeenCalled();
});
