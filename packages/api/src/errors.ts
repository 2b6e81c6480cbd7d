import type { Problem } from './common';

/** Our server answered, and refused. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.status = problem.status;
    this.problem = problem;
  }
}

/** No answer came from our server: no signal, a time-out, or a page from a proxy or a hut's Wi-Fi portal. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(cause: unknown) {
    super("Can't reach the server. Check your connection and try again.", { cause });
  }
}
