import type { OnProgress } from '@switchback/atlas';

const BAR_WIDTH = 30;

/** A bar for each stage on a terminal, and a line for each stage in a log. */
export function showProgress(): OnProgress {
  let shown = '';
  return (stage, done, total) => {
    const filled = Math.floor((BAR_WIDTH * done) / total);
    const bar = `\r  ${stage.padEnd(9)}${'█'.repeat(filled).padEnd(BAR_WIDTH, '░')}${done >= total ? '\n' : ''}`;
    const text = process.stderr.isTTY ? bar : `  ${stage}…\n`;
    if (text !== shown) process.stderr.write((shown = text));
  };
}
