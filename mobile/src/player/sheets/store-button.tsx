import type { Cue, Episode } from '@microdrama/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { useRef, useState } from 'react';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { t } from '@/i18n';
import { recordEvent } from '@/sync/writes';

import { usePlayback } from '../playback';

/** A second press this soon is the same wish, made while the browser was still opening. */
const SAME_PRESS_MS = 1500;

export function StoreButton({ episode, cue }: { episode: Episode; cue: Cue }) {
  const preview = usePlayback((state) => state.preview);
  const pressedAtMs = useRef(-Infinity);
  const [failed, setFailed] = useState(false);

  async function open() {
    const click = { seriesId: episode.seriesId, episodeId: episode.id, cueId: cue.id };
    // Waits for the phone's storage, never for the network: the app may be killed behind the store.
    if (!preview) await recordEvent({ type: 'cue_click', ...click });
    await openBrowserAsync(cue.product.linkUrl, {
      windowFeatures: { noopener: true, noreferrer: true },
    });
  }

  function openStore() {
    if (performance.now() - pressedAtMs.current < SAME_PRESS_MS) return;
    pressedAtMs.current = performance.now();
    setFailed(false);
    open().catch(() => setFailed(true));
  }

  return (
    <>
      {failed && <ErrorText message={t('player.storeFailed')} />}
      <Button icon="open-outline" label={t('player.openStore')} onPress={openStore} />
    </>
  );
}
