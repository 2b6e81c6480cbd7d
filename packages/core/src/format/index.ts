export * from './time';
export * from './units';
