import { clampNumber } from '../numbers/clampNumber';
import { clipBox, expandBox, type Box, type Point, type Size } from './geometry';

const MAX_ZOOM = 6;

/** The canvas's origin on the screen, and its screen points per canvas unit. */
export interface Viewport extends Point {
  scale: number;
}

export interface SurfaceLayout {
  surfaceSize: Size;
  canvasSize: Size;
}

export function getFitScale({ surfaceSize, canvasSize }: SurfaceLayout): number {
  'worklet';
  return Math.min(surfaceSize.width / canvasSize.width, surfaceSize.height / canvasSize.height);
}

/** Centres a canvas that is smaller than the surface, and lets a larger one leave no gap. */
function clampOffset(offset: number, freeLength: number): number {
  'worklet';
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

export function panViewport(viewport: Viewport, shift: Point, layout: SurfaceLayout): Viewport {
  'worklet';
  const { surfaceSize, canvasSize } = layout;
  const { scale } = viewport;
  return {
    scale,
    x: clampOffset(viewport.x + shift.x, surfaceSize.width - canvasSize.width * scale),
    y: clampOffset(viewport.y + shift.y, surfaceSize.height - canvasSize.height * scale),
  };
}

export function toCanvasPoint({ x, y, scale }: Viewport, screenPoint: Point): Point {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Keeps the canvas point under the screen point `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  focus: Point,
  factor: number,
  layout: SurfaceLayout,
): Viewport {
  'worklet';
  const fitScale = getFitScale(layout);
  const scale = clampNumber(viewport.scale * factor, fitScale, fitScale * MAX_ZOOM);
  const { x, y } = toCanvasPoint(viewport, focus);
  return panViewport({ scale, x: -x * scale, y: -y * scale }, focus, layout);
}

export function getFittedViewport(layout: SurfaceLayout): Viewport {
  return panViewport({ scale: getFitScale(layout), x: 0, y: 0 }, { x: 0, y: 0 }, layout);
}

/** The part of the canvas on the surface, or within `margin` screen points of it. */
export function getVisibleBox(viewport: Viewport, layout: SurfaceLayout, margin: number): Box {
  const { scale } = viewport;
  const surfaceBox = {
    ...toCanvasPoint(viewport, { x: 0, y: 0 }),
    width: layout.surfaceSize.width / scale,
    height: layout.surfaceSize.height / scale,
  };
  return clipBox(expandBox(surfaceBox, margin / scale), layout.canvasSize);
}
