import { setTimeout } from 'node:timers/promises';

/** Waits for work that the server does in the background, and gives the first truthy value. */
export async function until<T>(
  what: string,
  read: () => T | Promise<T>,
  timeoutMs = 120_000,
): Promise<Exclude<NonNullable<T>, false>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await read();
    if (value) return value as Exclude<NonNullable<T>, false>;
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${what}`);
    await setTimeout(50);
  }
}
