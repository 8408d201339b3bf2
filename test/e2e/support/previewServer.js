import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

async function exportPreview() {
  // A development bundle, because only that one logs React's warnings.
  const options = ['--platform', 'web', '--dev', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  await promisify(execFile)('npx', ['expo', 'export', ...options, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves an exported file, or index.html for the path of a screen. */
async function serveFile(request, response) {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(request.url, 'http://localhost').pathname);
  const servedPath = path.extname(filePath) && existsSync(filePath) ? filePath : INDEX_PATH;
  const contentType = CONTENT_TYPES[path.extname(servedPath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType }).end(await readFile(servedPath));
}

/** Exports and serves the browser preview. With REUSE_EXPORT=1 it serves the previous export. */
export async function startPreviewServer() {
  if (process.env.REUSE_EXPORT !== '1' || !existsSync(INDEX_PATH)) {
    await exportPreview();
  }
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
