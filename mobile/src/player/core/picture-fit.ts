interface Size {
  width: number;
  height: number;
}

/** Enough for 9:16 to fill a 21:9 phone. */
const MOST_CROPPED = 0.25;

/** Upright video fills the screen if that crops little. Anything else is letterboxed. */
export function pictureFit(video: Size, screen: Size): 'cover' | 'contain' {
  const [a, b] = [video.width / video.height, screen.width / screen.height];
  const cropped = 1 - Math.min(a, b) / Math.max(a, b);
  return a < 1 && cropped <= MOST_CROPPED ? 'cover' : 'contain';
}

/** The part of the screen that the picture takes up. */
export function pictureSize(video: Size, screen: Size): Size {
  if (pictureFit(video, screen) === 'cover') return { width: screen.width, height: screen.height };
  const scale = Math.min(screen.width / video.width, screen.height / video.height);
  return { width: video.width * scale, height: video.height * scale };
}
