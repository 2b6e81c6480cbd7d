import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, unlessFresh } from './project.js';

const OUT_DIR = 'dist/server';
const INPUTS = [
  'apps/server/src',
  'packages/api/src',
  'packages/atlas/src',
  'packages/cartography/src',
  'packages/core/src',
  'scripts/lib/build-server.js',
  'package-lock.json',
];

/**
 * Leaves out of the bundle each package that it will find again in the top node_modules. Our own go in, and so does one
 * that npm has put in a workspace's folder because another version has the top place.
 * @type {import('esbuild').Plugin}
 */
const sharedPackagesStayOut = {
  name: 'shared-packages-stay-out',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData || kind === 'entry-point') return undefined;
      const found = await bundler.resolve(path, { kind, resolveDir, pluginData: 'resolving' });
      return found.path.startsWith(join(ROOT, 'node_modules')) ? { path, external: true } : undefined;
    });
  },
};

export function buildServer() {
  return unlessFresh(`${OUT_DIR}/.stamp`, INPUTS, async () => {
    const { build } = await import('esbuild');
    rmSync(join(ROOT, OUT_DIR), { recursive: true, force: true });
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['apps/server/src/cli.ts'],
      outdir: join(ROOT, OUT_DIR),
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      sourcemap: true,
      plugins: [sharedPackagesStayOut],
    });
  });
}
