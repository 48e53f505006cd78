import fc from 'fast-check';

import { createServerClock } from './server-clock';

const DAY_MS = 86_400_000;
const delay = fc.integer({ min: 0, max: 15_000 });

test('whatever the skew, the clock is off by no more than the quickest round trip', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
      fc.array(fc.tuple(delay, delay), { minLength: 1 }),
      (skew, trips) => {
        let trueTime = Date.UTC(2027, 0, 1);
        const clock = createServerClock(
          () => trueTime + skew,
          () => {},
        );
        for (const [out, back] of trips) {
          const sentAt = clock.deviceNow();
          const stamped = trueTime + out;
          trueTime = stamped + back;
          clock.observe(stamped, sentAt);
        }
        const quickest = Math.min(...trips.map(([out, back]) => out + back));
        expect(Math.abs(clock.now() - trueTime)).toBeLessThanOrEqual(quickest);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
