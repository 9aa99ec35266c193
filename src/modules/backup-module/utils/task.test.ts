import { createTask } from './task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a task sets no timer within its time slice', async () => {
  const task = createTask();
  jest.advanceTimersByTime(49);

  await task.yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

test('a task yields through a timer once its time slice has ended', () => {
  const task = createTask();
  jest.advanceTimersByTime(50);

  void task.yieldIfDue();

  expect(jest.getTimerCount()).toBe(1);
});

test('progress within a stage is reported once per time slice', () => {
  const reportedCounts = [];
  const task = createTask(undefined, ({ completedCount }) => reportedCounts.push(completedCount));
  for (const completedCount of [0, 1, 2, 3])
    task.setProgress({ stage: 'checking', completedCount });
  jest.advanceTimersByTime(50);

  void task.yieldIfDue();

  expect(reportedCounts).toEqual([0, 3]);
});
