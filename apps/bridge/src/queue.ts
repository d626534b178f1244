import { EventEmitter } from 'node:events';
import type { State } from './state';

/** `recall` lists what the PACS must lose. It needs no network, so it never waits for the PACS. */
export type LaneName = 'folder' | 'pacs' | 'recall';

/** A job says only that something may be out of date, so doing one twice does no harm. */
export interface Job {
  number: number;
  kind: 'file' | 'index' | 'check';
  id: string;
  /** When it is due, in ms since 1970. A change is due at once: its turn is negative, and lower for a later one. */
  turn: number;
  tries: number;
}

/** The work that each output has yet to do. It is saved with the changes that cause it. */
export class Queue extends EventEmitter<{ added: [] }> {
  /** Changes that were heard of together keep their order, and go ahead of an earlier backlog. */
  private wave = -Date.now();

  constructor(private readonly state: State) {
    super();
  }

  nextWave(): void {
    this.wave = Math.min(this.wave - 1, -Date.now());
  }

  /** A job that is under way gets a new number, and so runs again. */
  add(lane: LaneName, kind: Job['kind'], id: string, delayMs = 0): void {
    const turn = delayMs ? Date.now() + delayMs : this.wave;
    this.state.run('insert or replace into jobs (lane, kind, id, turn) values (?, ?, ?, ?)', lane, kind, id, turn);
    this.emit('added');
  }

  addEveryFile(lane: LaneName): void {
    this.addAll(lane, 'file', 'media', this.wave);
    if (lane === 'folder') this.addAll(lane, 'index', 'patient', 0);
    this.emit('added');
  }

  /** Whoever restarts a bridge has often just mended something. */
  retryNow(lane: LaneName): void {
    this.state.run('update jobs set turn = 0, tries = 0 where lane = ? and turn > 0', lane);
  }

  first(lane: LaneName, count: number): Job[] {
    const sql = 'select number, kind, id, turn, tries from jobs where lane = ? order by turn, number limit ?';
    return this.state.all(sql, lane, count);
  }

  /** False once a later change has replaced it. */
  isCurrent({ number }: Job): boolean {
    return this.state.get('select 1 from jobs where number = ?', number) !== undefined;
  }

  /** Ends a job that rests on what is no longer true. Its successor does the work. */
  requireCurrent(job: Job): void {
    if (!this.isCurrent(job)) throw new Error('A later change has replaced this job');
  }

  finish({ number }: Job): void {
    this.state.run('delete from jobs where number = ?', number);
  }

  postpone({ number }: Job, delayMs: number, tries: number): void {
    this.state.run('update jobs set turn = ?, tries = ? where number = ?', Date.now() + delayMs, tries, number);
  }

  hasRetries(lane: LaneName): boolean {
    return this.state.get('select 1 from jobs where lane = ? and tries > 0', lane) !== undefined;
  }

  backlog(lane: LaneName): number {
    const sql = `select count(*) as count from jobs where lane = ? and kind = 'file'`;
    return this.state.get<{ count: number }>(sql, lane)?.count ?? 0;
  }

  private addAll(lane: LaneName, kind: Job['kind'], type: string, turn: number): void {
    const sql = 'insert or replace into jobs (lane, kind, id, turn) select ?, ?, id, ? from records where type = ?';
    this.state.run(`${sql} order by rowid`, lane, kind, turn, type);
  }
}
