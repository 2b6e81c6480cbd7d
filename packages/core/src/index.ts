export * from './geo';
export * from './plans';
export * from './trail';
export * from './format';
export * from './recording';
export * from './search';
export * from './navigation';
export * from './routing';
