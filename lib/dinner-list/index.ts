export * from './default-serving-time';
export * from './describe-dinner';
export * from './dinner-state';
export * from './group-dinners';
export * from './preview-dinner';
export * from './sort-templates';
export * from './template-preview';
