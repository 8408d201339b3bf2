import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '../../../src/services/adapters/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('schedule registers the task that it defines', async () => {
  await backgroundTask.schedule(async () => {});

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
});

test.each([
  ['success', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['failure', () => Promise.reject(new Error('Offline')), BackgroundTaskResult.Failed],
])('the task reports its %s to the system', async (_description, runTask, expected) => {
  await backgroundTask.schedule(runTask);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(expected);
});
