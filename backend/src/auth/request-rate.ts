import { Refusal } from '@microdrama/contract';

const WINDOW_MS = 60_000;

/** Counts each user's requests to this process, and refuses those past the minute's allowance. */
export function requestCounter(perMinute: number): (userId: string) => void {
  const counts = new Map<string, number>();
  let windowEnd = 0;

  return (userId) => {
    const now = performance.now();
    if (now >= windowEnd) {
      counts.clear();
      windowEnd = now + WINDOW_MS;
    }
    const count = (counts.get(userId) ?? 0) + 1;
    if (count > perMinute) {
      throw new Refusal('rate_limited', { retryAfterSec: Math.ceil((windowEnd - now) / 1000) });
    }
    counts.set(userId, count);
  };
}
