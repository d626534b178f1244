import { startHospitalServices } from '../support/hospital-services';
import { HOSPITAL_VARIABLE } from '../support/test-storage';

export default async function setUp() {
  const { databaseUrl, s3, dispose } = await startHospitalServices();
  process.env[HOSPITAL_VARIABLE] = JSON.stringify({ databaseUrl, s3 });
  return dispose;
}
