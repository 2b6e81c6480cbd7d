import { METRES_PER_FOOT } from '@switchback/core';
import type { Tags } from '../../extract';

/** The surveyed height in `ele`, which is in metres unless it says feet. */
export function taggedHeightM({ ele }: Tags): number | null {
  const match = /^(-?\d+(?:\.\d+|,\d\d?)?)\s*(m|ft|feet|')?$/.exec(ele?.trim() ?? '');
  if (!match) return null;
  const heightM = Number(match[1]!.replace(',', '.')) * ((match[2] ?? 'm') === 'm' ? 1 : METRES_PER_FOOT);
  return heightM > -450 && heightM < 8900 ? Math.round(heightM * 10) / 10 : null;
}
