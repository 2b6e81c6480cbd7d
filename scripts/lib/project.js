import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they are JavaScript, with their types in comments.

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string} message */
export function say(message) {
  process.stderr.write(`${message}\n`);
}

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  say(message);
  process.exit(1);
}

/**
 * Runs a program in the project's folder, and tells whether it succeeded.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(program, args, options = {}) {
  // On Windows, npm and npx are batch files, which only a shell starts.
  const shell = process.platform === 'win32' && program.startsWith('np');
  return spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', shell, ...options }).status === 0;
}

const NOT_SOURCE = /^(node_modules|dist|testing|\..*|.*\.test\.tsx?)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => (NOT_SOURCE.test(name) ? [] : filesIn(join(path, name))));
}

/**
 * Does a step unless its stamp shows that it was done with the same inputs.
 * @param {string} stampPath
 * @param {string[]} inputPaths
 * @param {() => void | Promise<void>} step
 * @param {string} [variant] Anything else that the step's result depends on.
 */
export async function unlessFresh(stampPath, inputPaths, step, variant = '') {
  const hash = createHash('sha1').update(variant);
  for (const file of inputPaths.flatMap((path) => filesIn(join(ROOT, path)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(ROOT, stampPath);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await step();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
