export const CAMERA_NOT_READY = 'The camera is not ready yet';
export const CAMERA_DID_NOT_START = 'The camera did not start. Close any other app that uses it, then try again.';
export const CAMERA_STOPPED = 'The camera stopped. Check that it is connected, then try again.';
