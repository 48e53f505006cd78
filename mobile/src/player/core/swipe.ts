const FLICK_PX_PER_SEC = 400;
const TURN_SHARE = 0.2;
/** How far the picture follows a finger that pulls past the first or last episode. */
const RESISTANCE = 0.2;

export interface Reach {
  next: boolean;
  previous: boolean;
}

/** Pages that the picture has moved, for a finger that has moved `pulled` pages up. */
export function followed(pulled: number, reach: Reach): number {
  'worklet';
  const free = pulled > 0 ? reach.next : reach.previous;
  return Math.max(-1, Math.min(free ? pulled : pulled * RESISTANCE, 1));
}

/** The step that a release makes. A flick against the pull takes it back. */
export function releaseStep(pulled: number, upwardSpeed: number, reach: Reach): -1 | 0 | 1 {
  'worklet';
  const step = pulled > 0 ? 1 : -1;
  if (!(step > 0 ? reach.next : reach.previous)) return 0;
  if (Math.abs(upwardSpeed) >= FLICK_PX_PER_SEC) return upwardSpeed * step > 0 ? step : 0;
  return Math.abs(pulled) >= TURN_SHARE ? step : 0;
}
