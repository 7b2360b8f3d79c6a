interface Size {
  width: number;
  height: number;
}

const MAX_PHOTO_SIDE = 1_600;

export const PHOTO_JPEG_QUALITY = 0.75;

/** Limits the longer side to 1,600 px and never enlarges. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
