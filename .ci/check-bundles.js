// Exports the production bundles, then checks what they contain and the size of the iOS bytecode.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
// Guards against growth. The goal of 4.7 MB is not met; docs/performance.md says why.
const MAX_IOS_BUNDLE_BYTES = 6_600_000;
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

// The Hermes compiler for Linux is built for x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const exportFlags = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync('npx', ['expo', 'export', ...exportFlags, ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
const failures = [];

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} modules`);

  // Without this check, a change to the source map's path format would make the next one pass vacuously.
  if (!sources.includes('/root.tsx')) failures.push(`The ${platform} source map does not list /root.tsx.`);
  for (const source of sources.filter((name) => TOOLING_SOURCE_PATTERN.test(name))) {
    failures.push(`The ${platform} bundle contains ${source}.`);
  }
  if (platform === 'ios' && hasHermesCompiler && byteCount > MAX_IOS_BUNDLE_BYTES) {
    failures.push(`The ios bundle has ${byteCount} bytes; the limit is ${MAX_IOS_BUNDLE_BYTES}.`);
  }
}

if (!hasHermesCompiler) console.warn(`The bytecode size was not checked: no Hermes compiler for ${process.arch}.`);
failures.forEach((failure) => console.error(failure));
process.exitCode = failures.length > 0 ? 1 : 0;
