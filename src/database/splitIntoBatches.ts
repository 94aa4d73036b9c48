// Bounds the JSON that one statement binds or returns, which a cheap phone holds in memory several times over.
const BATCH_SIZE = 500;

export const splitIntoBatches = <Item>(items: Item[]): Item[][] =>
  Array.from({length: Math.ceil(items.length / BATCH_SIZE)}, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
