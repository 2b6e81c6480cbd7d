import { cachedTier, type Feature, type Tier, tierAllows } from '@switchback/core';
import { create } from 'zustand';
import { useSession } from '@/features/session';

const tierOf = ({ member, confirmedAtMs }: ReturnType<typeof useSession.getState>): Tier =>
  cachedTier(member, confirmedAtMs, Date.now());

export const currentTier = (): Tier => tierOf(useSession.getState());

export const useTier = (): Tier => useSession(tierOf);

export const usePaywall = create<{ wanted: { feature: Feature; then: () => void } | null }>(() => ({
  wanted: null,
}));

/** Does a paid feature's action. Without the plan, the paywall opens instead, and the action follows once the plan is there. */
export function withFeature(feature: Feature, action: () => void): void {
  if (tierAllows(currentTier(), feature)) action();
  else usePaywall.setState({ wanted: { feature, then: action } });
}
