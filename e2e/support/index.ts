export { expect } from 'vitest';
export { sha256 } from '../../scripts/clinic/api-client';
export type { TestDevice } from './device';
export { PASSWORD, releaseTest, test } from './fixtures';
export { accessibilityProblems, screenshot } from './inspect';
export { generatedPhoto, hasSharedData, NO_SHARED_DATA, pictureDistance, sharedFile } from './pictures';
export { PATIENT, seedChart } from './seed';
