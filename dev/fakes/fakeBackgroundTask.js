export function createFakeBackgroundTask() {
  const backgroundTask = {
    runTask: null,
    async schedule(runTask) {
      backgroundTask.runTask = runTask;
    },
  };
  return backgroundTask;
}
