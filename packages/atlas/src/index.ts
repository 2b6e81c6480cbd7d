export * from './region/manifest';
