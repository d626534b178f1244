export * from './capture-dates';
export * from './filing';
export * from './formats';
export * from './identity';
export * from './inspect';
