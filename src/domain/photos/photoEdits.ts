import * as yup from 'yup';
import { scaleToLongSide, type Size } from '../drawing/geometry';
import { CANVAS_LONG_SIDE, MAX_MARK_COUNT, transformMark, type Mark } from '../drawing/marks';
import { markSchema } from '../drawing/markSchema';

/** The upright original is first mirrored left to right, then turned clockwise. */
export interface Orientation {
  isMirrored: boolean;
  quarterTurns: number;
}

export interface PhotoEdits extends Orientation {
  /** In the canvas units of the mirrored and turned photo. */
  marks: Mark[];
}

export const NO_PHOTO_EDITS: PhotoEdits = { isMirrored: false, quarterTurns: 0, marks: [] };

export const photoEditsSchema: yup.Schema<PhotoEdits> = yup
  .object({
    isMirrored: yup.boolean().default(false),
    quarterTurns: yup.number().integer().min(0).max(3).default(0),
    marks: yup.array(markSchema).max(MAX_MARK_COUNT).default([]),
  })
  .defined();

export function hasEdits({ isMirrored, quarterTurns, marks }: PhotoEdits): boolean {
  return isMirrored || quarterTurns !== 0 || marks.length > 0;
}

export function getCanvasSize(originalSize: Size, quarterTurns: number): Size {
  const { width, height } = scaleToLongSide(originalSize, CANVAS_LONG_SIDE);
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Turns the photo, as it is shown, clockwise with its marks. */
export function rotatePhoto(edits: PhotoEdits, originalSize: Size): PhotoEdits {
  const { height } = getCanvasSize(originalSize, edits.quarterTurns);
  return {
    isMirrored: edits.isMirrored,
    quarterTurns: (edits.quarterTurns + 1) % 4,
    marks: edits.marks.map((mark) => transformMark(mark, ({ x, y }) => ({ x: height - y, y: x }))),
  };
}

/** Mirrors the photo, as it is shown, left to right with its marks. */
export function mirrorPhoto(edits: PhotoEdits, originalSize: Size): PhotoEdits {
  const { width } = getCanvasSize(originalSize, edits.quarterTurns);
  return {
    isMirrored: !edits.isMirrored,
    // Turning and then mirroring equals mirroring and then turning the other way.
    quarterTurns: (4 - edits.quarterTurns) % 4,
    marks: edits.marks.map((mark) => transformMark(mark, ({ x, y }) => ({ x: width - x, y }))),
  };
}
