import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(url, serverProcess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    try {
      await fetch(`${url}/api/me`);
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  serverProcess.kill();
  throw new Error(`The dev server did not start at ${url}; its output is above.`);
}

/** Starts the real server with its jobs, on a free port and a seeded temporary database. */
export async function startApiServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', '--temporary', `--port=${port}`], {
    cwd: SERVER_DIRECTORY,
    // Every test signs up from the same address.
    env: { ...process.env, DEV_OFFLINE: '1', NETWORK_ATTEMPT_LIMIT: '100000' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  await Promise.race([waitUntilListening(url, serverProcess), exit.then(() => null)]);
  if (serverProcess.exitCode !== null) {
    throw new Error(`The dev server exited with code ${serverProcess.exitCode}.`);
  }

  async function stop() {
    serverProcess.kill();
    await exit;
  }
  return { url, stop };
}
