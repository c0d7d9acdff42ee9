export * from './appliance-list';
export * from './appliance-schema';
export * from './describe-appliance';
