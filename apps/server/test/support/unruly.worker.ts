export default function run(task: string): string {
  const hoard = [];
  while (task === 'spin' || task === 'hoard') if (task === 'hoard') hoard.push(new Array(100_000).fill(hoard.length));
  return task;
}
