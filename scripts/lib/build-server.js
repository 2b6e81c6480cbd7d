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
];

/** Bundles the server with our own packages. Everyone else's stay in node_modules. */
export function buildServer() {
  return unlessFresh(`${OUT_DIR}/.stamp`, INPUTS, async () => {
    const { build } = await import('esbuild');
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
      plugins: [
        {
          name: 'external-packages',
          setup(bundler) {
            bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
              kind === 'entry-point' || path.startsWith('@switchback/')
                ? undefined
                : { path, external: true },
            );
          },
        },
      ],
    });
  });
}
