// India keeps no daylight saving time.
const KOLKATA_OFFSET_MS = 5.5 * 3600 * 1000;

/** The calendar day in Asia/Kolkata, as YYYY-MM-DD. */
export const kolkataDay = (at: Date): string =>
  new Date(at.getTime() + KOLKATA_OFFSET_MS).toISOString().slice(0, 10);
