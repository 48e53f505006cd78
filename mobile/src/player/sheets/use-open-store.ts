import type { Cue, Episode } from '@microdrama/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { useRef, useState } from 'react';

import { recordEvent } from '@/sync/writes';

import { usePlayback } from '../playback';

/** A second press this soon is the same wish, made while the browser was still opening. */
const SAME_PRESS_MS = 1500;

export function useOpenStore({ id: episodeId, seriesId }: Episode) {
  const preview = usePlayback((state) => state.preview);
  const pressedAtMs = useRef(-Infinity);
  const [failed, setFailed] = useState(false);

  async function open({ id: cueId, product }: Cue) {
    // Waits for the phone's storage, never for the network: the app may be killed behind the store.
    if (!preview) await recordEvent({ type: 'cue_click', seriesId, episodeId, cueId });
    await openBrowserAsync(product.linkUrl, {
      windowFeatures: { noopener: true, noreferrer: true },
    });
  }

  function openStore(cue: Cue) {
    if (performance.now() - pressedAtMs.current < SAME_PRESS_MS) return;
    pressedAtMs.current = performance.now();
    setFailed(false);
    open(cue).catch(() => setFailed(true));
  }

  return { openStore, failed };
}
