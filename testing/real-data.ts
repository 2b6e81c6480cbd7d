import { join, resolve } from 'node:path';

const folder = process.env.SWITCHBACK_TEST_DATA;

/** Tests on real extracts and recordings are skipped unless SWITCHBACK_TEST_DATA names their folder. */
export const hasRealData = Boolean(folder);

export const realData = (...path: string[]): string => join(resolve(folder ?? ''), ...path);
