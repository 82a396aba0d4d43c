type ImageSize = { width: number; height: number };

const MAX_PIXEL_COUNT = 2_500_000;
// Below this width, the body text of a phone screenshot is too small to recognize.
const MIN_SHORT_EDGE = 720;

/** Scales down to MAX_PIXEL_COUNT, but never below MIN_SHORT_EDGE, so a tall screenshot stays legible. */
export function getUploadImageSize({ width, height }: ImageSize): ImageSize {
  const pixelCountScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const shortEdgeScale = MIN_SHORT_EDGE / Math.min(width, height);
  const scale = Math.min(1, Math.max(pixelCountScale, shortEdgeScale));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
