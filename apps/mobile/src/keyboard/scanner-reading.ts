import { deviceSetting } from '@/platform/setting';

/** Whether this computer's scanner is read by its characters or by its keys, once someone has said. */
export const scannerReading = deviceSetting('clinic-photos.scanner-reading');
