export * from './display';
export * from './frame';
export * from './frame-bytes';
export * from './header';
export * from './source';
export * from './summary';
export type { DicomLibraries } from './libraries';
export { type PixelLayout, pixelLayoutOf } from './samples';
