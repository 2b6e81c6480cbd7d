import { expect, test } from 'vitest';
import { activeTier, cachedTier, type Feature, FEATURES, type Tier, tierAllows } from './plans';

const featuresOf = (tier: Tier) =>
  (Object.keys(FEATURES) as Feature[]).filter((feature) => tierAllows(tier, feature));
const DAY_MS = 86_400_000;

test('each plan opens its own features and those below it', () => {
  expect(featuresOf('free')).toEqual([]);
  expect(featuresOf('plus')).toEqual([
    'nearMe',
    'wrongTurnAlerts',
    'topoMap',
    'map3d',
    'downloads',
    'conditions',
    'print',
    'liveShare',
    'adFree',
  ]);
  expect(featuresOf('peak')).toEqual([...featuresOf('plus'), 'routeBuilder', 'heatmap']);
});

test('a plan falls back to free when it expires, or seven days after the server last confirmed it', () => {
  const plan = { tier: 'peak', tierExpiresAt: new Date(30 * DAY_MS).toISOString() } as const;
  expect([activeTier(plan, 30 * DAY_MS - 1), activeTier(plan, 30 * DAY_MS), activeTier(null, 0)]).toEqual([
    'peak',
    'free',
    'free',
  ]);
  expect([cachedTier(plan, 0, 7 * DAY_MS), cachedTier(plan, 0, 7 * DAY_MS + 1)]).toEqual(['peak', 'free']);
});
