import type { Tags } from '../../extract';

const SAC_SCALE = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

function gradeOf(value: string): number {
  if (value === 'strolling') return 1;
  return Number(/^T([1-6])/i.exec(value)?.[1] ?? SAC_SCALE.indexOf(value) + 1);
}

/** T1 to T6 from `sac_scale`, the hardest where it lists several, or 0. */
export function hikeGradeOf(tags: Tags): number {
  return Math.max(...(tags.sac_scale ?? '').split(';').map((value) => gradeOf(value.trim())));
}

/** S0 to S6 from `mtb:scale`, where "2+" and "2-" are both 2. */
export function bikeGradeOf(tags: Tags): number | null {
  const digit = /^S?([0-6])/i.exec(tags['mtb:scale'] ?? '')?.[1];
  return digit === undefined ? null : Number(digit);
}
