export * from './geo';
export * from './plans';
export * from './trail';
