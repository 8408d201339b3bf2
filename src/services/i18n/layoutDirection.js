import { readStoredJson, writeStoredJson } from '../persistence/storedJson';

const RESTART_KEY = 'restartedForRtl';

/**
 * Native views take a new layout direction only after a restart. Each change restarts the app once:
 * a host that ignores the request, such as Expo Go, would otherwise restart forever.
 */
export async function applyLayoutDirection({ localization, appControl, storage }, isRtl) {
  localization.applyDirection(isRtl);
  if (localization.isRtl() === isRtl) {
    await storage.removeItem(RESTART_KEY);
  } else if ((await readStoredJson(storage, RESTART_KEY)) !== isRtl) {
    await writeStoredJson(storage, RESTART_KEY, isRtl);
    await appControl.restart();
  }
}
