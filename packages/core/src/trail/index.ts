export * from './place';
export * from './trail';
