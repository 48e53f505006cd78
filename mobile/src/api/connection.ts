import { deviceValue } from '@/storage/device-value';

import { apiAddress } from './address';
import { createServerClock } from './server-clock';
import { createTransport } from './transport';

// Kept, so that writes made after an offline launch are timed right too.
const savedOffset = deviceValue<number>('clock-offset', 1);

export const clock = createServerClock(
  () => Date.now(),
  (offsetMs) => void savedOffset.write(offsetMs).catch(console.warn),
);

export const restoreClock = async () => clock.restore((await savedOffset.read()) ?? 0);

export const transport = createTransport(apiAddress(), clock, (url, init) => fetch(url, init));
