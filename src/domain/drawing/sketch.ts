import { clipBox, expandBox, getBoundingBox, getCenter, type Box, type Size } from './geometry';
import { getMarkBox } from './markBounds';
import { CANVAS_LONG_SIDE, getOriginId, isMovable, type Mark } from './marks';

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

/** Two devices can each change the same mark. An erasure wins, or else the change merged last. */
export function listMarks(paths: readonly SketchPath[]): Mark[] {
  const pathIds = new Set(paths.map(({ id }) => id));
  const marksByOriginId = new Map(listVariants(paths).map((mark) => [getOriginId(mark), mark]));
  return [...marksByOriginId.values()].filter((mark) => !pathIds.has(getErasureId(mark)));
}

/** The tombstone for all variants of a mark, including those that are still on another device. */
function getErasureId(mark: Mark): string {
  return `erased:${getOriginId(mark)}`;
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
  const currentOriginIds = new Set(marks.map(getOriginId));
  // With the hidden variants of a changed mark, which would otherwise take its place.
  const removedMarks = listVariants(storedPaths).filter(
    (mark) => !currentIds.has(mark.id) && !unchangedOriginIds.has(getOriginId(mark)),
  );
  const erasureIds = removedMarks
    .filter((mark) => isMovable(mark) && !currentOriginIds.has(getOriginId(mark)))
    .map(getErasureId);
  return {
    addedMarks: marks.filter(({ id }) => !storedIds.has(id)),
    removedIds: [...removedMarks.map(({ id }) => id), ...new Set(erasureIds)],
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
