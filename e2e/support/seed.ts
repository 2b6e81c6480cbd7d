import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ServerProcess } from '../../testing/server-process';

/** Makes the demo's data once. Each test then serves a copy of its own. */
export default async function seed() {
  const dir = await mkdtemp(join(tmpdir(), 'switchback-seed-'));
  const server = await new ServerProcess('--demo', '--data', dir).start();
  await server.stop('SIGTERM');
  process.env.SWITCHBACK_SEEDED_DATA = dir;
  return () => rm(dir, { recursive: true });
}
