import { clipBox, expandBox, getBoundingBox, getCenter, type Box, type Size } from './geometry';
import { getMarkBox } from './markBounds';
import { CANVAS_LONG_SIDE, getOriginId, type Mark } from './marks';

export const SKETCH_SIZE: Size = { width: CANVAS_LONG_SIDE, height: CANVAS_LONG_SIDE };

const CONTENT_MARGIN = 40;
const MIN_CONTENT_SIDE = 400;

export type SketchPath = Mark | { id: string; deleted: true };

/** Unsaved work. As a difference, it stays valid when a sync changes the stored paths. */
export interface SketchChanges {
  addedMarks: Mark[];
  removedIds: string[];
}

export const NO_SKETCH_CHANGES: SketchChanges = { addedMarks: [], removedIds: [] };

/** Two devices can each change the same mark. The change that was merged last is shown. */
export function listMarks(paths: readonly SketchPath[]): Mark[] {
  const marksByOriginId = new Map(listVariants(paths).map((mark) => [getOriginId(mark), mark]));
  return [...marksByOriginId.values()];
}

function listVariants(paths: readonly SketchPath[]): Mark[] {
  return paths.filter((path): path is Mark => !('deleted' in path));
}

/** The paths that, merged by id into the stored ones, apply `changes`. */
export function toSketchPaths({ addedMarks, removedIds }: SketchChanges): SketchPath[] {
  return [...addedMarks, ...removedIds.map((id) => ({ id, deleted: true as const }))];
}

export function computeSketchChanges(
  storedPaths: readonly SketchPath[],
  marks: readonly Mark[],
): SketchChanges {
  const storedIds = new Set(listMarks(storedPaths).map(({ id }) => id));
  const unchangedOriginIds = new Set(marks.filter(({ id }) => storedIds.has(id)).map(getOriginId));
  const currentIds = new Set(marks.map(({ id }) => id));
  return {
    addedMarks: marks.filter(({ id }) => !storedIds.has(id)),
    // With the hidden variants of an erased mark, which would otherwise take its place.
    removedIds: listVariants(storedPaths)
      .filter((mark) => !currentIds.has(mark.id) && !unchangedOriginIds.has(getOriginId(mark)))
      .map(({ id }) => id),
  };
}

/** The part of the sheet that a preview or a shared image shows. `marks` must not be empty. */
export function getContentBox(marks: readonly Mark[]): Box {
  const markBox = getEnclosingBox(marks.map((mark) => getMarkBox(mark, SKETCH_SIZE)));
  const minimumBox = expandBox(
    { ...getCenter(markBox), width: 0, height: 0 },
    MIN_CONTENT_SIDE / 2,
  );
  return clipBox(getEnclosingBox([expandBox(markBox, CONTENT_MARGIN), minimumBox]), SKETCH_SIZE);
}

function getEnclosingBox(boxes: readonly Box[]): Box {
  return getBoundingBox(
    boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  );
}
