export * from './region/manifest';
export * from './sample';
