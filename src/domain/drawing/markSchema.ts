import * as yup from 'yup';
import { LIMITS } from '../limits';
import {
  CANVAS_LONG_SIDE,
  INK_COLORS,
  MAX_TEXT_LENGTH,
  STAMPS,
  STROKE_KINDS,
  type Mark,
} from './marks';
import type { SketchPath } from './sketch';

// Type guards instead of nested schemas, because yup would run its pipeline for each coordinate.

type UnknownObject = Record<string, unknown>;

/** A stroke may run past the canvas's edge. */
const MAX_COORDINATE = 100 * CANVAS_LONG_SIDE;

function isNumberBetween(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function isCoordinate(value: unknown): boolean {
  return isNumberBetween(value, -MAX_COORDINATE, MAX_COORDINATE);
}

function isCoordinateList(value: unknown): boolean {
  return (
    Array.isArray(value) && value.length > 0 && value.length % 2 === 0 && value.every(isCoordinate)
  );
}

function isText(value: unknown, maxLength: number): boolean {
  return typeof value === 'string' && value.length > 0 && value.length <= maxLength;
}

function isOneOf(value: unknown, options: readonly unknown[]): boolean {
  return options.includes(value);
}

function hasId(value: unknown): value is UnknownObject {
  return isText((value as UnknownObject | null)?.id, LIMITS.shortTextLength);
}

function isMark(value: unknown): value is Mark {
  if (!hasId(value)) return false;
  if ('originId' in value && !isText(value.originId, LIMITS.shortTextLength)) return false;
  if (!isOneOf(value.color, INK_COLORS)) return false;
  if (!isNumberBetween(value.size, 1, CANVAS_LONG_SIDE)) return false;
  if (isOneOf(value.kind, STROKE_KINDS)) return isCoordinateList(value.coordinates);
  if (!isCoordinate(value.x) || !isCoordinate(value.y)) return false;
  if (value.kind === 'text') return isText(value.text, MAX_TEXT_LENGTH);
  return (
    value.kind === 'stamp' && isOneOf(value.stamp, STAMPS) && isNumberBetween(value.angle, 0, 360)
  );
}

function isSketchPath(value: unknown): value is SketchPath {
  return hasId(value) && 'deleted' in value ? value.deleted === true : isMark(value);
}

export const markSchema = yup.mixed(isMark).typeError('${path} must be a mark').defined();

export const sketchPathSchema = yup
  .mixed(isSketchPath)
  .typeError('${path} must be a mark or a tombstone')
  .defined();
