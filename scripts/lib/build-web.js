import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { fail, ROOT, run, say, unlessFresh } from './project.js';

const OUT_DIR = 'dist/web';
const INPUTS = [
  'apps/mobile',
  'packages/api/src',
  'packages/cartography/src',
  'packages/core/src',
  'package-lock.json',
];
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|wasm)$/;
/** Within a tenth of the best size, in a twentieth of the time. */
const BROTLI_QUALITY = 6;

/** @param {string} dir */
function precompress(dir) {
  for (const name of readdirSync(dir, { recursive: true, encoding: 'utf8' })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = join(dir, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    );
  }
}

export function buildWeb() {
  return unlessFresh(`${OUT_DIR}/.stamp`, INPUTS, () => {
    say('Building the app for the browser. This takes about a minute…');
    const outDir = join(ROOT, OUT_DIR);
    rmSync(outDir, { recursive: true, force: true });
    const exported = run('npm', ['run', '--silent', 'export:web', '-w', 'apps/mobile', '--', outDir], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    if (!exported)
      fail('The app could not be built. Run `npm run export:web -w apps/mobile -- dist` to see why.');
    precompress(outDir);
  });
}
