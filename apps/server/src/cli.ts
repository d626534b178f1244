#!/usr/bin/env node
import { Command } from 'commander';
import { addClinicCommand } from './commands/add-clinic';
import {
  backupCommand,
  markBackedUpCommand,
  markRestoredCommand,
  repairCommand,
  restoreCommand,
} from './commands/backup';
import { bridgeCommand } from './commands/bridge';
import { importCommand } from './commands/import';
import { recoverAdminCommand } from './commands/recover-admin';
import { serveCommand } from './commands/serve';
import { verifyCommand } from './commands/verify';
import { OperatorError, systemCodeOf } from './runtime/errors';
import { icdCommand } from './commands/icd';
import { StorageUnavailable } from './storage/unavailable';
import { VERSION } from './runtime/version';

// Whatever the server creates is for its own user alone.
const inheritedUmask = process.umask(0o077);

const program = new Command('clinic-photos')
  .description('The Clinic Photo Records server')
  .version(VERSION)
  .addCommand(serveCommand())
  .addCommand(bridgeCommand(inheritedUmask))
  .addCommand(backupCommand())
  .addCommand(restoreCommand())
  .addCommand(repairCommand())
  .addCommand(markBackedUpCommand())
  .addCommand(markRestoredCommand())
  .addCommand(verifyCommand())
  .addCommand(addClinicCommand())
  .addCommand(recoverAdminCommand())
  .addCommand(importCommand())
  .addCommand(icdCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof StorageUnavailable) program.error(`error: ${error.reason}`);
  if (/locate the bindings file|NODE_MODULE_VERSION/.test(String(error))) {
    program.error(
      'error: SQLite is not built for this Node.js. Where you installed the server, put "allowScripts": { "better-sqlite3-multiple-ciphers": true } in package.json, and run "npm rebuild".',
    );
  }
  if (!(error instanceof OperatorError) && !systemCodeOf(error)) throw error;
  program.error(`error: ${(error as Error).message}`);
}
