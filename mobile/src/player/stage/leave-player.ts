import { goBack } from '@/components/navigation';

import { playback } from '../playback';

/** The sound stops and the place is saved at once; the stage goes when its route has. */
export function leavePlayer(navigate: () => void = goBack): void {
  playback.setPaused(true);
  navigate();
}
