export interface OutputOptions {
  json?: boolean;
}

export const JSON_OPTION = ['--json', 'print the result as JSON'] as const;

export function printResult({ json }: OutputOptions, result: unknown, text: string): void {
  process.stdout.write(`${json ? JSON.stringify(result) : text}\n`);
}

export function printProgress(text: string): void {
  process.stderr.write(`${text}\n`);
}
