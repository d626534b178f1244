export * from './catalogue';
export * from './episodes';
export * from './grid';
export * from './measuring';
export * from './orientation';
export * from './pairing';
export * from './shot-check';
export * from './sites';
