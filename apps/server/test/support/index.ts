export { type Answer, ApiClient, newDevice } from './api-client';
export { createTestClinic, TEST_PASSWORD, type TestClinic, type TestStaff } from './test-clinic';
export { type FailureSwitch, startTestServer, type TestServer, type TestServerOptions } from './test-server';
export { openTestStorage } from './test-storage';
