import type { Tags } from '../../extract';
import { admitsWalkers } from './access';

/** `shut` stops everyone, `climb` has to be climbed, and `squeeze` stops wheels. */
export type Barrier = 'shut' | 'climb' | 'squeeze';

const SQUEEZES = new Set<string | undefined>([
  'kissing_gate',
  'turnstile',
  'full-height_turnstile',
  'cattle_grid',
  'horse_stile',
  'motorcycle_barrier',
  'cycle_barrier',
  'log',
]);
/** Walkers pass round these, whatever they say to drivers. */
const FOR_VEHICLES = new Set<string | undefined>([
  'lift_gate',
  'swing_gate',
  'bollard',
  'block',
  'chain',
  'cattle_grid',
]);

export function barrierOf(tags: Tags): Barrier | null {
  if (tags.barrier === undefined) return tags.ford === 'yes' ? 'squeeze' : null;
  if (!admitsWalkers(tags) && (tags.foot !== undefined || !FOR_VEHICLES.has(tags.barrier))) return 'shut';
  if (tags.barrier === 'stile') return 'climb';
  return SQUEEZES.has(tags.barrier) || tags.wheelchair === 'no' ? 'squeeze' : null;
}
