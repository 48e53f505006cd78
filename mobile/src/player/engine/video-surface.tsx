import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { VideoEngine } from './video-engine';

interface Props {
  engine: VideoEngine;
  fit: 'cover' | 'contain';
}

export function VideoSurface({ engine, fit }: Props) {
  return (
    <VideoView
      player={engine.player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // A SurfaceView is a hole in the window: it can't fade, and tears when it slides.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
