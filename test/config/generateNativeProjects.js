import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const CONFIG_PATHS = ['app.config.js', 'assets', 'config', 'package.json'];
const EMPTY_PLIST = '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>';

function copyProject(directory) {
  for (const name of CONFIG_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  fs.writeFileSync(path.join(directory, 'GoogleService-Info.plist'), EMPTY_PLIST);
  fs.writeFileSync(path.join(directory, 'google-services.json'), '{}');
}

/** Runs `expo prebuild`, which needs no platform SDK, in a new directory, and returns its path. */
export function generateNativeProjects(environment) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'atajo-prebuild-'));
  copyProject(directory);
  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...environment },
    stdio: 'pipe',
  });
  return directory;
}
