import { resolve, sep } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS, type OutputStatus } from '@clinic-photos/domain';
import { InputError, serverOrigin } from '@clinic-photos/sync/transport';
import { Charts } from './charts';
import { admit, revoked } from './enrolment';
import { BridgeError, describeError } from './errors';
import { FolderOutput } from './folder/output';
import { startOver, takePage } from './follow';
import { backoff, Lane } from './lane';
import type { Output, Parts } from './output';
import { type PacsOptions, readPacsSettings } from './pacs/settings';
import { Queue } from './queue';
import { Reports } from './reports';
import { Screen } from './screen';
import { isRefusal } from './server';
import { State } from './state';

export { BridgeError };

export interface BridgeOptions extends PacsOptions {
  server: string;
  state: string;
  code?: string;
  folder?: string;
  once?: boolean;
}

export interface Surroundings {
  signal: AbortSignal;
  screen: NodeJS.WritableStream;
  /** How long `once` bears with something that keeps failing. */
  patienceMs?: number;
}

const REPORT_EVERY_MS = 1000;
const LOOK_EVERY_MS = 50;

/** Runs until it is stopped or revoked, or with `once` until it has caught up. Rejects if it could not. */
export async function runBridge(options: BridgeOptions, surroundings: Surroundings): Promise<void> {
  const { folder, once } = options;
  const pacs = readPacsSettings(options);
  if (!folder && !pacs) throw new BridgeError('Name where the photos go, with --folder, --pacs or both.');
  if (folder && (resolve(options.state) + sep).startsWith(resolve(folder) + sep)) {
    throw new BridgeError('--state holds the bridge’s secret, so it must not be inside --folder.');
  }
  const patienceMs = once ? (surroundings.patienceMs ?? 20_000) : Infinity;
  const screen = new Screen(surroundings.screen);
  const ended = new AbortController();
  const signal = AbortSignal.any([surroundings.signal, ended.signal]);

  let state: State | undefined;
  try {
    const enrolment = { url: serverOrigin(options.server), stateFolder: options.state, code: options.code, patienceMs };
    const { server, deviceId, stateKey } = await admit(enrolment, screen, signal);
    state = new State(options.state, stateKey);
    const queue = new Queue(state);
    const parts = { state, server, queue, charts: new Charts(state), reports: new Reports(state, server) };
    if (state.setting('deviceId') !== deviceId) {
      startOver(parts);
      state.set('deviceId', deviceId);
    }
    const outputs: Output[] = [];
    if (folder) outputs.push(new FolderOutput(folder, parts));
    if (pacs) outputs.push(new (await import('./pacs/output')).PacsOutput(pacs, parts));
    await new Bridge(parts, outputs, screen, patienceMs).run(signal, () => ended.abort());
  } catch (error) {
    if (error instanceof InputError) throw new BridgeError(`--server: ${error.message}.`);
    if (!surroundings.signal.aborted) throw error;
    if (once) throw new BridgeError('Stopped before it had caught up. Run it again to go on.');
  } finally {
    state?.close();
    screen.close();
  }
}

class Bridge {
  private readonly lanes: { output: Output; lane: Lane; isShown: boolean }[];
  private isCaughtUp = false;

  constructor(
    private readonly parts: Parts,
    private readonly outputs: Output[],
    private readonly screen: Screen,
    /** Infinite for a bridge that goes on running. */
    private readonly patienceMs: number,
  ) {
    this.lanes = outputs.flatMap((output) =>
      output.workers.map((worker, at) => ({
        output,
        lane: new Lane(worker, parts.queue, (message) => screen.say(message, output.name)),
        isShown: at === 0,
      })),
    );
  }

  async run(signal: AbortSignal, end: () => void): Promise<void> {
    const tasks = [this.follow(signal), this.keepReporting(signal), this.keepChecking(signal)];
    if (this.patienceMs < Infinity) tasks.push(this.untilDone(signal));
    try {
      await Promise.race(tasks);
    } finally {
      const stopped = this.lanes.map(({ lane }) => lane.stop());
      end();
      for (const output of this.outputs) output.close?.();
      await Promise.allSettled([...tasks, ...stopped]);
    }
  }

  /** Half of a history could put a photo under the wrong patient, so nothing goes out until all of it is heard. */
  private setCaughtUp(isCaughtUp: boolean): void {
    if (isCaughtUp === this.isCaughtUp) return;
    this.isCaughtUp = isCaughtUp;
    for (const { lane } of this.lanes) lane.setOpen(isCaughtUp);
  }

  private async follow(signal: AbortSignal): Promise<void> {
    const { parts, screen } = this;
    let [failures, reachedAt, isFirst] = [0, Date.now(), true];
    for (;;) {
      try {
        const page = await parts.server.changes(parts.state.setting('cursor'), this.isCaughtUp);
        signal.throwIfAborted();
        takePage(parts, page);
        screen.progress('records', page.head - page.position);
        if (failures > 0) screen.say('The server answers again.');
        else if (isFirst) screen.say('Connected.');
        [failures, reachedAt, isFirst] = [0, Date.now(), false];
        this.setCaughtUp(!page.hasMore);
      } catch (error) {
        signal.throwIfAborted();
        this.setCaughtUp(false);
        if (isRefusal(error, 'deviceRevoked')) throw revoked();
        if (isRefusal(error, 'staleCursor')) {
          startOver(parts);
          continue;
        }
        const isUnknown = isRefusal(error, 'invalidToken');
        const problem = isUnknown ? 'The server no longer knows this bridge. Enrol it again' : describeError(error);
        if (isUnknown || Date.now() - reachedAt >= this.patienceMs) throw new BridgeError(`${problem}.`);
        if (failures === 0) screen.say(problem);
        await pause(backoff(failures++, 4000), undefined, { signal });
      }
    }
  }

  private status(): OutputStatus[] {
    const shown = this.lanes.filter(({ isShown }) => isShown);
    return shown.map(({ output, lane: { name, lastError, isFailing } }) => {
      const backlog = this.parts.queue.backlog(name);
      this.screen.progress(output.name, backlog);
      return { output: output.name, backlog, lastError, isFailing };
    });
  }

  private async keepReporting(signal: AbortSignal): Promise<void> {
    for (;;) {
      await pause(REPORT_EVERY_MS, undefined, { signal });
      // What is not reported stays noted, and `follow` tells of a server that is out of reach.
      if (this.isCaughtUp) await this.parts.reports.send(this.status()).catch(() => undefined);
    }
  }

  private async keepChecking(signal: AbortSignal): Promise<void> {
    for (;;) {
      for (const output of this.outputs) output.check?.();
      await pause(MINUTE_MS, undefined, { signal });
    }
  }

  private async untilDone(signal: AbortSignal): Promise<void> {
    const { lanes, patienceMs } = this;
    while (!this.isCaughtUp || !lanes.every(({ lane }) => lane.isDone || lane.isStuckFor(patienceMs))) {
      await pause(LOOK_EVERY_MS, undefined, { signal });
    }
    const stuck = lanes.find(({ lane }) => !lane.isDone);
    await this.parts.reports.send(this.status()).catch((error: unknown) => {
      throw new BridgeError(`${describeError(error)}.`);
    });
    if (stuck) throw new BridgeError(`Not everything was delivered. ${stuck.lane.lastError?.message}.`);
    this.screen.close();
    this.screen.say('Everything is delivered.');
  }
}
