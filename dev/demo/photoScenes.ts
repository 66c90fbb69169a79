import { encode as encodeJpeg } from 'jpeg-js';
import { containsPoint, type Point } from '../../src/domain/drawing/geometry';

type Color = [red: number, green: number, blue: number];

/** The colour at a point of an image that is 400 wide and 300 high. */
export type Scene = (point: Point) => Color;

const SCENE_WIDTH = 400;

function isInBox(point: Point, x: number, y: number, width: number, height: number): boolean {
  return containsPoint({ x, y, width, height }, point);
}

function scaleColor([red, green, blue]: Color, factor: number): Color {
  return [red * factor, green * factor, blue * factor];
}

/** Bricks or tiles in offset rows, each a little lighter or darker. */
function getBondColor({ x, y }: Point, length: number, color: Color, jointColor: Color): Color {
  const row = Math.floor(y / 13);
  const shiftedX = x + ((row % 2) * length) / 2;
  if (y % 13 < 1.6 || shiftedX % length < 1.6) return jointColor;
  return scaleColor(color, 1 + 0.13 * Math.sin(row * 12.9 + Math.floor(shiftedX / length) * 78.2));
}

/** A cylinder's shading, from its edge at 0 to the other at 1. */
function getPipeColor(color: Color, position: number): Color {
  return scaleColor(color, 0.6 + 0.45 * Math.sin(Math.PI * position ** 0.7));
}

export const getChimneyColor: Scene = (point) => {
  const { x, y } = point;
  const light = x > 222 ? 0.7 : 1;
  if (isInBox(point, 136, 72, 128, 12)) return scaleColor([176, 174, 168], light);
  if (isInBox(point, 180, 40, 36, 32)) return getPipeColor([200, 204, 210], (x - 180) / 36);
  if (isInBox(point, 139, 246, 122, 14)) return scaleColor([112, 118, 126], light);
  if (isInBox(point, 144, 84, 112, 162)) {
    const soot = Math.min(1, 0.55 + (y - 84) / 110);
    return scaleColor(getBondColor(point, 30, [172, 84, 58], [204, 196, 182]), light * soot);
  }
  if (y > 208) return getBondColor(point, 20, [86, 78, 78], [46, 42, 42]);
  return [112 + y * 0.45, 164 + y * 0.3, 222 + y * 0.1];
};

export const getBoilerColor: Scene = (point) => {
  const { x, y } = point;
  if (isInBox(point, 184, 203, 32, 14)) return [128, 200, 214];
  if (isInBox(point, 140, 194, 120, 32)) return [62, 66, 72];
  if (isInBox(point, 140, 70, 120, 166)) return scaleColor([250, 250, 248], 1.08 - x / 1800);
  if (isInBox(point, 184, 0, 32, 70)) return getPipeColor([226, 228, 230], (x - 184) / 32);
  if (isInBox(point, 156, 236, 92, 64) && (x - 156) % 27 < 7) {
    return getPipeColor([204, 124, 74], ((x - 156) % 27) / 7);
  }
  const light = isInBox(point, 148, 78, 122, 166) ? 0.72 : 1 - Math.hypot(x - 150, y - 90) / 1100;
  return scaleColor([216, 208, 192], light);
};

export function renderScene(getColor: Scene, width: number): Uint8Array {
  const height = (width * 3) / 4;
  const scale = SCENE_WIDTH / width;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const point = { x: (index % width) * scale, y: Math.floor(index / width) * scale };
    data.set(getColor(point), index * 4);
  }
  return encodeJpeg({ width, height, data }, 80).data;
}
