const AT_ONCE = 8;

/** Works through a stream a few items at a time. After a failure it takes no more, and waits for those under way. */
export async function forEachAtOnce<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const shared = (async function* (): AsyncGenerator<Item> {
    yield* items;
  })();
  const lanes = Array.from({ length: AT_ONCE }, async () => {
    for await (const item of shared) await work(item);
  });
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
