// Exports the browser build, with the files that its libraries fetch by address.
import { execFileSync } from 'node:child_process';
import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const outDir = resolve(process.argv[2] ?? 'dist');
const locate = createRequire(import.meta.url).resolve;

// Expo writes only inside the app's folder.
mkdirSync('.expo', { recursive: true });
const staging = mkdtempSync('.expo/web-');
try {
  execFileSync(
    process.execPath,
    [locate('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', staging],
    {
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  cpSync(staging, outDir, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
copyFileSync(
  locate('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  join(outDir, '_expo/static/js/web/sqlite3.wasm'),
);
for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs'])
  copyFileSync(locate(`maplibre-gl/dist/${name}`), join(outDir, name));
