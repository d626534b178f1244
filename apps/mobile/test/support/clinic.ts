import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Credentials, Media } from '@clinic-photos/domain';

/** The real server on loopback, with a clinic and a doctor's account. */
export async function startClinic() {
  const child = fork(path.join(__dirname, 'clinic-process.mjs'), { execArgv: ['--import', 'tsx'] });
  const [ready] = await once(child, 'message');
  async function ask(request: object) {
    child.send(request);
    return (await once(child, 'message'))[0];
  }
  return {
    ...(ready as { url: string; doctor: Credentials }),
    approvePendingDevices: () => ask({ approve: true }),
    /** As a colleague sees them. */
    listMedia: (): Promise<Media[]> => ask({ media: true }),
    /** While it is down, the server answers everything with 503. */
    setOnline: (online: boolean) => ask({ online }),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
