export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `x` and `y` are the offset of the image's center from the viewport's center. */
export type Zoom = Point & { scale: number };

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Moves the image by `delta`, but no further than to where its edge meets the viewport's. */
export function panZoom(zoom: Zoom, delta: Point, viewport: Size, image: Size): Zoom {
  "worklet";
  const fittedWidth = Math.min(viewport.width, (viewport.height * image.width) / image.height);
  const fittedHeight = Math.min(viewport.height, (viewport.width * image.height) / image.width);
  const maxX = Math.max(fittedWidth * zoom.scale - viewport.width, 0) / 2;
  const maxY = Math.max(fittedHeight * zoom.scale - viewport.height, 0) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + delta.x, -maxX, maxX),
    y: clampValue(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`. The part of the image at the viewport's `focus` stays there. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: Size,
  image: Size,
): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x - (focus.x - viewport.width / 2)) * growth,
    y: (zoom.y - (focus.y - viewport.height / 2)) * growth,
  };
  return panZoom({ ...zoom, scale }, delta, viewport, image);
}
