export type ServerClock = ReturnType<typeof createServerClock>;

/** The server's time, as the phone's clock plus an offset learnt from replies. */
export function createServerClock(
  deviceNow: () => number,
  onCorrected: (offsetMs: number) => void,
) {
  let offsetMs = 0;
  return {
    deviceNow,
    now: () => deviceNow() + offsetMs,
    restore(savedOffsetMs: number) {
      offsetMs = savedOffsetMs;
    },
    /**
     * A reply was stamped between its request and its arrival. An offset that agrees with that
     * stays, so a slow reply cannot spoil a good one. Otherwise the earliest that agrees is taken,
     * since the server clamps times in its future.
     */
    observe(serverTime: number, sentAt: number) {
      const earliest = serverTime - deviceNow();
      if (offsetMs >= earliest && offsetMs <= serverTime - sentAt) return;
      offsetMs = earliest;
      onCorrected(offsetMs);
    },
  };
}
