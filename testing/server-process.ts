import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const BIN = fileURLToPath(new URL('../bin/switchback.js', import.meta.url));

/** `switchback serve` in a process of its own, which keeps its port across restarts. */
export class ServerProcess {
  url = '';
  #child: ChildProcess | undefined;
  readonly #args: string[];

  constructor(...args: string[]) {
    this.#args = args;
  }

  async start(env: Record<string, string> = {}) {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [BIN, 'serve', '--port', port, ...this.#args], {
      env: { ...process.env, DATABASE_URL: '', SWITCHBACK_RATE_LIMIT: 'off', ...env },
    });
    this.#child = child;
    let errors = '';
    child.stderr.on('data', (chunk) => (errors += chunk));
    this.url = await new Promise((resolve, reject) => {
      child.stdout.once('data', (line) => resolve(/http:\S+/.exec(String(line))![0]));
      child.once('close', () => reject(new Error(errors)));
    });
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.#child?.kill(signal)) await once(this.#child, 'exit');
    this.#child = undefined;
  }
}
