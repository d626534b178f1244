export * from './keys';
export * from './matching';
