export interface Size {
  width: number;
  height: number;
}

/** The largest rectangle of the target's shape in the middle of a picture. */
export function centreCrop(picture: Size, target: Size) {
  const scale = Math.min(picture.width / target.width, picture.height / target.height);
  const width = Math.max(1, Math.round(target.width * scale));
  const height = Math.max(1, Math.round(target.height * scale));
  return {
    originX: Math.floor((picture.width - width) / 2),
    originY: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}
