// Usage: node scripts/run.js ENTRY.ts [arguments]
// The entry is bundled ahead of time because TypeScript loaders do not work under --jitless.
const { spawnSync } = require('node:child_process');
const { mkdirSync, mkdtempSync, rmSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const [entryPath, ...entryArguments] = process.argv.slice(2);
const cacheDirectory = path.resolve(__dirname, '../node_modules/.cache');
mkdirSync(cacheDirectory, { recursive: true });
const outputDirectory = mkdtempSync(path.join(cacheDirectory, 'script-'));
const outfile = path.join(outputDirectory, 'main.cjs');

try {
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['@playwright/test'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const { status } = spawnSync(process.execPath, [outfile, ...entryArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
