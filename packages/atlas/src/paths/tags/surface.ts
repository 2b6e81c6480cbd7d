import type { Surface, WayKind } from '@switchback/core';
import type { Tags } from '../../extract';

const VALUES: [Surface, string][] = [
  [
    'paved',
    'paved asphalt chipseal concrete paving_stones sett cobblestone unhewn_cobblestone bricks metal wood tartan rubber',
  ],
  ['gravel', 'gravel fine_gravel compacted pebblestone shells grass_paver'],
  ['natural', 'unpaved ground dirt earth soil grass mud sand woodchips clay roots snow ice'],
  ['rock', 'rock rocks bare_rock stone scree stepping_stones'],
];
const SURFACES = new Map(
  VALUES.flatMap(([surface, values]) => values.split(' ').map((value) => [value, surface])),
);
const TRACK_GRADES = new Map<string | undefined, Surface>([
  ['grade1', 'paved'],
  ['grade2', 'gravel'],
  ['grade3', 'gravel'],
  ['grade4', 'natural'],
  ['grade5', 'natural'],
]);

export function surfaceOf(tags: Tags, kind: WayKind): Surface {
  // Of "concrete:plates" or "gravel;grass", the first word is what counts.
  const tagged = SURFACES.get(tags.surface?.split(/[:;,]/)[0] ?? '') ?? TRACK_GRADES.get(tags.tracktype);
  return tagged ?? (kind === 'road' || kind === 'mainRoad' || kind === 'sidewalk' ? 'paved' : 'unknown');
}

/** How a way is for small wheels, where the map says: `smooth` suits a wheelchair, and `firm` a stroller. */
export type Wheels = 'smooth' | 'firm' | 'rough' | 'unknown';

const SMOOTH = new Set<string | undefined>([
  'asphalt',
  'concrete',
  'paved',
  'paving_stones',
  'chipseal',
  'tartan',
]);
const FIRM = new Set<string | undefined>([
  'compacted',
  'fine_gravel',
  'sett',
  'wood',
  'metal',
  'concrete:plates',
]);
const EVEN = new Set<string | undefined>([undefined, 'excellent', 'good', 'intermediate']);
const WHEELCHAIR_WIDTH_M = 0.9;

export function wheelsOf(tags: Tags, kind: WayKind): Wheels {
  const narrow = parseFloat(tags.width ?? '') < WHEELCHAIR_WIDTH_M;
  if (kind === 'steps' || narrow || tags.stroller === 'no' || !EVEN.has(tags.smoothness)) return 'rough';
  if (tags.wheelchair === 'yes' || tags.wheelchair === 'designated') return 'smooth';
  const surface = surfaceOf(tags, kind);
  if (SMOOTH.has(tags.surface) || (tags.surface === undefined && surface === 'paved')) {
    return tags.wheelchair === undefined ? 'smooth' : 'firm';
  }
  const firmTrack = tags.tracktype === 'grade2' && surface === 'gravel';
  if (FIRM.has(tags.surface) || firmTrack || tags.stroller === 'yes') return 'firm';
  return surface === 'unknown' ? 'unknown' : 'rough';
}
