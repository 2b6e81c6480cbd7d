/** From lowest to highest. Each plan includes everything in the ones before it. */
export const TIERS = ['free', 'plus', 'peak'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', plus: 'Plus', peak: 'Peak' };

export interface PaidFeature {
  tier: Exclude<Tier, 'free'>;
  name: string;
  benefit: string;
}

/** The one table behind the app's gates, the server's refusals and the comparison of plans. */
export const FEATURES = {
  nearMe: { tier: 'plus', name: 'Near me', benefit: 'Sort trails by how far they are from you.' },
  wrongTurnAlerts: {
    tier: 'plus',
    name: 'Wrong-turn alerts',
    benefit: 'Hear and feel it as soon as you leave the trail.',
  },
  topoMap: {
    tier: 'plus',
    name: 'Topo map',
    benefit: 'Read the ground from contour lines and detailed relief.',
  },
  map3d: { tier: 'plus', name: '3D map', benefit: 'See the shape of a climb before you go.' },
  downloads: {
    tier: 'plus',
    name: 'Offline maps',
    benefit: 'Take a trail, a park or a whole area where there is no signal.',
  },
  conditions: {
    tier: 'plus',
    name: 'Conditions',
    benefit: 'Weather, air, UV and ground along the trail, hour by hour.',
  },
  print: { tier: 'plus', name: 'Printed maps', benefit: 'Carry a true-to-scale map that needs no battery.' },
  liveShare: { tier: 'plus', name: 'Live share', benefit: 'Let friends and family see where you are.' },
  adFree: { tier: 'plus', name: 'No ads', benefit: 'Nothing between you and the trail.' },
  routeBuilder: { tier: 'peak', name: 'Route builder', benefit: 'Draw your own route, or change any trail.' },
  heatmap: { tier: 'peak', name: 'Heatmap', benefit: 'See where people have been in the last 30 days.' },
} as const satisfies Record<string, PaidFeature>;

export type Feature = keyof typeof FEATURES;

export interface Plan {
  tier: Tier;
  /** ISO 8601, or null for a plan that does not end. */
  tierExpiresAt: string | null;
}

/** The tier in force at `nowMs`. A guest, and a member whose plan has run out, are on the free one. */
export function activeTier(plan: Plan | null, nowMs: number): Tier {
  if (!plan) return 'free';
  return plan.tierExpiresAt !== null && Date.parse(plan.tierExpiresAt) <= nowMs ? 'free' : plan.tier;
}

export function tierAllows(tier: Tier, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(FEATURES[feature].tier);
}

/** How long a phone trusts the plan that it last heard from the server. */
export const PLAN_CACHE_MS = 7 * 24 * 60 * 60 * 1000;

/** The tier that a phone grants from a plan which the server last confirmed at `confirmedAtMs`. */
export function cachedTier(plan: Plan | null, confirmedAtMs: number, nowMs: number): Tier {
  return nowMs - confirmedAtMs > PLAN_CACHE_MS ? 'free' : activeTier(plan, nowMs);
}
