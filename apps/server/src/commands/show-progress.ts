import type { Progress } from '../features/oversight/backup/progress';

/** Rewrites one line on a terminal, and adds a line now and then to a log. */
export const showProgress: Progress = (stage, total) => {
  const { stderr } = process;
  const everyMs = stderr.isTTY ? 100 : 10_000;
  let done = 0;
  let shownAt = Date.now();
  stderr.write(`${stage}…\n`);
  return () => {
    if (++done !== total && Date.now() - shownAt < everyMs) return;
    shownAt = Date.now();
    const line = `${stage}: ${done}${total === undefined ? '' : ` of ${total}`}\n`;
    stderr.write(stderr.isTTY ? `\x1b[A\x1b[K${line}` : line);
  };
};
