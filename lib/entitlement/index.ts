export * from './features';
export * from './policy';
export * from './remedies';
