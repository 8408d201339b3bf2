import { refreshSavedLinks } from './persistence/refreshSavedLinks';

/** Call it from the entry file: when the system starts the task, no component is mounted. */
export function scheduleBackgroundRefresh(services) {
  const { backgroundTask, crashReporter } = services;

  async function runRefresh() {
    try {
      await refreshSavedLinks(services);
    } catch (error) {
      // A missing network and an ended session are normal; the next launch handles both.
      if (!error.isOffline && error.code !== 'unauthorized') {
        crashReporter.recordError(error);
      }
      throw error;
    }
  }

  backgroundTask.schedule(runRefresh).catch(crashReporter.recordError);
}
