import type { Episode } from '@microdrama/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { t } from '@/i18n';
import { colors } from '@/theme';

import type { EngineStatus } from './core/engine';
import { lastPictureSec } from './core/playable';
import { VideoEngine } from './engine/video-engine';
import { VideoSurface } from './engine/video-surface';
import { playback } from './playback';

const AROUND_THE_FRAME = { aheadSec: 2 };

interface Props {
  episode: Episode;
  positionSec: number;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
}

/** The episode's frame at a moment, paused and silent. It counts nothing and saves nothing. */
export function EpisodePreview({ episode, positionSec, style }: Props) {
  const [engine, setEngine] = useState<VideoEngine | null>(null);
  const [status, setStatus] = useState<EngineStatus>('loading');
  const atSec = Math.min(positionSec, lastPictureSec(episode));

  useFocusEffect(
    useCallback(() => {
      // The pool makes way, so that there are never more than three players.
      playback.release();
      const made: VideoEngine = new VideoEngine(() => setStatus(made.status));
      setEngine(made);
      return () => {
        setEngine(null);
        made.release();
      };
    }, []),
  );

  function load() {
    if (episode.playbackUrl) engine?.load(episode.playbackUrl, atSec, AROUND_THE_FRAME);
  }
  const loadVideo = useEffectEvent(load);
  const seek = useEffectEvent(() => engine?.seek(atSec));
  useEffect(() => seek(), [atSec]);
  useEffect(() => loadVideo(), [engine, episode.videoAssetId]);

  return (
    <View style={[styles.frame, style]}>
      {engine && <VideoSurface engine={engine} fit="contain" />}
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('player.buffering')} color={colors.text} />
      )}
      {status === 'failed' && <Button label={t('common.retry')} onPress={load} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
