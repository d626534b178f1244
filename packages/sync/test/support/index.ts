export * from './memory-ports';
export * from './test-device';
export * from './ward';
