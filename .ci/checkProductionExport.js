// Exports the production app for both platforms, and checks what the bundles contain.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/production';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
// Source maps list paths from the project root, such as /src/App.js.
const PRODUCTION_SOURCE = '/src/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exportArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformArguments];
  // The variant changes only native settings, and this one needs no vendor accounts.
  const env = { ...process.env, APP_VARIANT: 'development' };
  execFileSync('npx', ['expo', 'export', ...exportArguments], { env, stdio: 'inherit' });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform) {
  const metadata = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);

  if (!sources.includes(PRODUCTION_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
