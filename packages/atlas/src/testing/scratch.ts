import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that lasts as long as the test file. */
export function scratchFolder() {
  const root = mkdtempSync(join(tmpdir(), 'switchback-atlas-'));
  afterAll(() => rmSync(root, { recursive: true }));
  const folder = (): string => mkdtempSync(join(root, 'dir-'));
  return {
    folder,
    file(name: string, content: string | Uint8Array): string {
      const path = join(folder(), name);
      writeFileSync(path, content);
      return path;
    },
  };
}
