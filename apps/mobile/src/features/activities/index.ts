export { ActivityFigures, paceFigure } from './activity-figures';
export { ActivityRow, PRIVACY_NAMES } from './activity-row';
export { ActivityScreen } from './activity-screen';
export { flushOutbox, saveActivity } from './outbox';
export { useActivities } from './queries';
export { eraseActivity, readFixes, storeFixes } from './tables';
