import { VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoEngine } from './video-engine.web';

interface Props {
  engine: VideoEngine;
  fit: 'cover' | 'contain';
}

/** The view gets no expo-video player, which would rewrite the element's source under hls.js. */
export function VideoSurface({ engine, fit }: Props) {
  const view = useRef<VideoView>(null);

  useEffect(() => {
    const video: unknown = view.current?.nativeRef.current;
    return video instanceof HTMLVideoElement ? engine.attach(video) : undefined;
  }, [engine]);

  return (
    <VideoView
      ref={view}
      contentFit={fit}
      nativeControls={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
