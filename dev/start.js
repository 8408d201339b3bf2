// `npm run dev`: starts the server, then Metro. With --fake-api, the in-memory API replaces the
// server. Other arguments go to `expo start`.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const FAKE_API_FLAG = '--fake-api';
const POLL_INTERVAL_MS = 250;

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
const children = [];

function stopChildren() {
  children.forEach((child) => child.kill());
}

/** The first child to exit ends the others and sets this process's exit code. */
function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

function startApi(isFake) {
  // Standard input is left to Metro, which reads its keys from it.
  const stdio = ['ignore', 'inherit', 'inherit'];
  if (isFake) {
    startChild(process.execPath, [path.join(__dirname, 'fakeApi', 'start.js'), apiPort], { stdio });
  } else {
    startChild(PYTHON_PATH, ['-m', 'dev', '--port', apiPort], { cwd: SERVER_DIRECTORY, stdio });
  }
}

/** Resolves to false if the API exits first; it has then printed the reason itself. */
async function waitForApi() {
  while (process.exitCode === undefined) {
    const response = await fetch(`http://127.0.0.1:${apiPort}/app/health/live`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function startMetro(expoArguments) {
  const hostArguments = process.env.DEV_OFFLINE === '1' ? ['--localhost'] : [];
  const expoPath = require.resolve('expo/bin/cli');
  // Expo prints its QR code only when it inherits the terminal.
  startChild(process.execPath, [expoPath, 'start', ...hostArguments, ...expoArguments, 'dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

async function startDevelopment(commandArguments) {
  const isFake = commandArguments.includes(FAKE_API_FLAG);
  if (!isFake && !existsSync(PYTHON_PATH)) {
    console.error("server/.venv is missing. Install the server's packages as the README says.");
    process.exit(1);
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  startApi(isFake);
  if (await waitForApi()) {
    startMetro(commandArguments.filter((argument) => argument !== FAKE_API_FLAG));
  }
}

startDevelopment(process.argv.slice(2));
