const BATCH_SIZE = 200;

export function splitIntoBatches<Entry>(entries: Entry[]): Entry[][] {
  return Array.from(
    {length: Math.ceil(entries.length / BATCH_SIZE)},
    (_, index) => entries.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
