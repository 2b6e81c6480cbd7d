export { currentTier, useTier, withFeature } from './gate';
export { Paywall } from './paywall';
