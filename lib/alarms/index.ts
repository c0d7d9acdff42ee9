export * from './alarm';
export * from './capability';
