export * from './region';
export * from './sample';
export * from './serving';
