import { useEffect, useEffectEvent } from 'react';

import { commands } from './commands';
import type { DeskInput } from './desk-input';
import { leavePlayer } from './leave-player';

const WHEEL_PX = 40;
/** A trackpad goes on sending after the fingers have left. One turn lasts until it is quiet. */
const WHEEL_QUIET_MS = 180;

const keys = new Map([
  [' ', commands.toggle],
  ['k', commands.toggle],
  ['ArrowDown', commands.next],
  ['ArrowUp', commands.previous],
  ['ArrowRight', commands.forward],
  ['ArrowLeft', commands.back],
  ['Escape', () => leavePlayer()],
]);

export function useDeskInput({ enabled, wake }: DeskInput): void {
  const onUse = useEffectEvent(wake);

  useEffect(() => {
    if (!enabled) return;
    const listening = new AbortController();
    const { signal } = listening;
    let wheel = { px: 0, atMs: -Infinity, turned: false };

    function onKey(event: KeyboardEvent) {
      onUse();
      const command = keys.get(event.key);
      const onButton = event.target instanceof Element && event.target.matches('button');
      const modified = event.altKey || event.ctrlKey || event.metaKey;
      if (!command || modified || (event.key === ' ' && onButton)) return;
      event.preventDefault();
      const skips = command === commands.forward || command === commands.back;
      if (!event.repeat || skips) command();
    }

    function onWheel({ deltaY, timeStamp, ctrlKey }: WheelEvent) {
      if (ctrlKey) return;
      if (timeStamp - wheel.atMs > WHEEL_QUIET_MS) wheel = { px: 0, atMs: 0, turned: false };
      wheel.atMs = timeStamp;
      wheel.px += deltaY;
      if (wheel.turned || Math.abs(wheel.px) < WHEEL_PX) return;
      wheel.turned = true;
      if (wheel.px > 0) commands.next();
      else commands.previous();
    }

    function onPointer({ pointerType }: PointerEvent) {
      if (pointerType === 'mouse') onUse();
    }

    window.addEventListener('keydown', onKey, { signal });
    window.addEventListener('wheel', onWheel, { signal, passive: true });
    window.addEventListener('pointermove', onPointer, { signal });
    return () => listening.abort();
  }, [enabled]);
}
