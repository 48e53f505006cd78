import type { Cue } from '@microdrama/contract';
import { useState } from 'react';

import { playback } from '../playback';

export type SheetContent =
  { kind: 'episodes' | 'products' | 'speed' } | { kind: 'product'; cue: Cue };

interface SheetState {
  open: boolean;
  /** Outlasts `open`, since the sheet still shows while it sinks. */
  content: SheetContent;
  playOnClose: boolean;
}

/** The player's one sheet. Playback waits while it is open. */
export function useSheet() {
  const [{ open, content, playOnClose }, setState] = useState<SheetState>({
    open: false,
    content: { kind: 'speed' },
    playOnClose: false,
  });

  function show(next: SheetContent) {
    const wasPlaying = open ? playOnClose : !playback.store.getState().paused;
    playback.setPaused(true);
    if (next.kind === 'product' || next.kind === 'products') playback.check();
    setState({ open: true, content: next, playOnClose: wasPlaying || next.kind === 'product' });
  }

  function close() {
    if (open && playOnClose) playback.setPaused(false);
    setState({ open: false, content, playOnClose });
  }

  return { open, content, show, close };
}

export type Sheet = ReturnType<typeof useSheet>;
