/** Processes `items` in order. Errors are thrown at the end, so one failing item blocks no other. */
export async function processItems<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const item of items) await processItem(item).catch((error) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} items failed`);
}
