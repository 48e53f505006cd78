import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** Whole milliseconds, so that a time survives a trip through JavaScript or a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const instantNow = () => instant().notNull().defaultNow();
