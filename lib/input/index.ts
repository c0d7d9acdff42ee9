export * from './field-schemas';
export * from './parse-number';
