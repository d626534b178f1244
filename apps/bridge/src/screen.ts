import type { BridgeOutput } from '@clinic-photos/domain';
import { MultiBar, Presets, type SingleBar } from 'cli-progress';

const NAMES = { records: 'Records', folder: 'Folder', pacs: 'PACS' };
type Task = BridgeOutput | 'records';
/** Less than this is over before a bar could be read. */
const FEWEST_FOR_A_BAR = 10;
const LOG_EVERY_MS = 10_000;

/** Bars on a terminal, and a line now and then in a service's log. It never shows a patient's details. */
export class Screen {
  private bars: MultiBar | null = null;
  private readonly tasks = new Map<Task, { bar: SingleBar; done: number; left: number }>();

  constructor(private readonly stream: NodeJS.WritableStream & { isTTY?: boolean }) {}

  say(message: string, task?: Task): void {
    const line = `${task ? `${NAMES[task]}: ` : ''}${message}\n`;
    if (this.bars && this.stream.isTTY) this.bars.log(line);
    else this.stream.write(line);
  }

  progress(task: Task, left: number): void {
    if (!this.tasks.has(task) && left < FEWEST_FOR_A_BAR) return;
    this.bars ??= new MultiBar(
      {
        stream: this.stream,
        format: '{name} {bar} {percentage}% · {value} of {total}',
        barsize: 30,
        noTTYOutput: true,
        notTTYSchedule: LOG_EVERY_MS,
        // A terminal that the bridge is killed in must be left as it was.
        linewrap: true,
      },
      Presets.shades_classic,
    );
    const before = this.tasks.get(task) ?? { bar: this.bars.create(left, 0), done: 0, left };
    const done = before.done + Math.max(before.left - left, 0);
    this.tasks.set(task, { ...before, done, left });
    before.bar.setTotal(done + left);
    before.bar.update(done, { name: NAMES[task].padEnd(7) });
    if ([...this.tasks.values()].every((each) => each.left === 0)) this.close();
  }

  close(): void {
    this.bars?.stop();
    this.bars = null;
    this.tasks.clear();
  }
}
