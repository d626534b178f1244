import type { BridgeOptions } from '@clinic-photos/bridge';
import { Command, Option } from 'commander';
import { OperatorError } from '../runtime/errors';

/** `umask` is the one that the command was started with. */
export function bridgeCommand(umask: number): Command {
  return new Command('bridge')
    .description("keep a folder or a PACS inside the hospital up to date with the clinic's photos")
    .requiredOption('--server <url>', "the clinic's server")
    .requiredOption('--state <dir>', 'where the bridge keeps its secret and its progress')
    .addOption(new Option('--code <code>', 'the code that a doctor made, to enrol').env('CLINIC_PHOTOS_BRIDGE_CODE'))
    .option('--folder <dir>', 'write every file here')
    .option('--pacs <AE@host:port>', 'send every photo here')
    .option('--ae-title <title>', "the bridge's own AE title", 'CLINIC_PHOTOS')
    .option('--pacs-tls', 'reach the PACS over TLS')
    .option('--pacs-ca <file>', "trust this authority for the PACS's certificate; implies --pacs-tls")
    .option('--pacs-cert <file>', "the bridge's certificate, if the PACS asks for one; implies --pacs-tls")
    .option('--pacs-key <file>', "that certificate's key")
    .option('--once', 'end when it has caught up')
    .action(async (options: BridgeOptions) => {
      const { BridgeError, runBridge } = await import('@clinic-photos/bridge');
      // Colleagues read the folder through its group. Nobody else does.
      process.umask(umask | 0o007);
      const stop = new AbortController();
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
      await runBridge(options, { signal: stop.signal, screen: process.stderr }).catch((error: unknown) => {
        throw error instanceof BridgeError ? new OperatorError(error.message) : error;
      });
    });
}
