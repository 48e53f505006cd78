interface Waiter<Row> {
  id: string;
  resolve(row: Row | undefined): void;
  reject(error: unknown): void;
}

/**
 * Looks rows up by id, with one query for all who asked while the last one ran. Nobody joins a
 * query that has begun, so an answer is never older than its question.
 */
export function freshLookup<Row extends { id: string }>(
  load: (ids: string[]) => Promise<Row[]>,
): (id: string) => Promise<Row | undefined> {
  let waiting: Waiter<Row>[] = [];
  let running = false;

  async function answerAll() {
    while (waiting.length > 0) {
      const batch = waiting;
      waiting = [];
      try {
        const rows = await load([...new Set(batch.map(({ id }) => id))]);
        const byId = new Map(rows.map((row) => [row.id, row]));
        for (const waiter of batch) waiter.resolve(byId.get(waiter.id));
      } catch (error) {
        for (const waiter of batch) waiter.reject(error);
      }
    }
    running = false;
  }

  return (id) =>
    new Promise((resolve, reject) => {
      waiting.push({ id, resolve, reject });
      if (running) return;
      running = true;
      setImmediate(() => void answerAll());
    });
}
