import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';

/** Playwright's global setup. The fixtures read the addresses from the environment. */
export default async function startServers() {
  const results = await Promise.allSettled([startApiServer(), startPreviewServer()]);
  const stopServers = () => Promise.all(results.map((result) => result.value?.stop()));

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  [process.env.ATAJO_SERVER_URL, process.env.ATAJO_PREVIEW_URL] = results.map(
    (result) => result.value.url,
  );
  return stopServers;
}
