const MAX_SCALE = 5;

interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's. */
interface ZoomTransform extends Point {
  scale: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Scales by `factor`, keeping the part of the image at `focus`, a viewport position, fixed. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: transform.x * ratio + (focus.x - viewport.width / 2) * (1 - ratio),
    y: transform.y * ratio + (focus.y - viewport.height / 2) * (1 - ratio),
  };
}

/** Stops the image at its edges, and centres it on an axis where it is smaller than `viewport`. */
export function clampOffset(
  { scale, x, y }: ZoomTransform,
  aspectRatio: number,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - viewport.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
