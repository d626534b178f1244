import { createRequire } from 'node:module';
import path from 'node:path';
import { MOBILE, run } from '../bootstrap/run.js';

export const resolveInApp = createRequire(path.join(MOBILE, 'package.json')).resolve;

/** Exports the app with no network use, and gives the folder that holds the result. */
export async function exportApp(name: string, flags: string[]): Promise<string> {
  // Expo writes only inside the app's own folder.
  const folder = path.join(MOBILE, 'dist', name);
  await run(process.execPath, [resolveInApp('expo/bin/cli'), 'export', '--output-dir', folder, ...flags], {
    cwd: MOBILE,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return folder;
}
