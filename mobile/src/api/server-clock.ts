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
     * A reply was stamped between its request and its arrival. The offset moves just far enough
     * to agree with that, so a slow reply cannot spoil what a quick one taught.
     */
    observe(serverTime: number, sentAt: number) {
      const agreed = Math.max(serverTime - deviceNow(), Math.min(offsetMs, serverTime - sentAt));
      if (agreed === offsetMs) return;
      offsetMs = agreed;
      onCorrected(offsetMs);
    },
  };
}
