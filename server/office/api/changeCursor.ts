import * as yup from 'yup';
import { AppError } from '../../../src/domain/errors/appError';
import { hashSecret } from '../../auth/secrets';

/** What a position is valid for. With any other scope it would skip changes. */
export interface CursorScope {
  epoch: string;
  districtId: string;
  /** Undefined for all. */
  entities?: readonly string[];
}

// Cursors of version 1.0 have this for "all". It must not change when an entity is added.
const UNFILTERED_KEY =
  'user,property,unit,contact,installation,appointment,visit,measurement,defect,photo,' +
  'detector,detectorLog,energyLawCheck,signature,invoice,formDoc,document';

const FILTER_HASH_LENGTH = 12;

export const cursorSchema = yup
  .string()
  .matches(/^\d{1,16}\.[0-9a-f]+\.[0-9a-f-]+$/, '${path} must come from an earlier response');

export function formatCursor(scope: CursorScope, stamp: string): string {
  return `${stamp}.${hashFilter(scope)}.${scope.epoch}`;
}

/** Returns the stamp of a cursor that matches `cursorSchema`. */
export function parseCursor(scope: CursorScope, cursor: string): string {
  const [stamp = '0', filterHash, epoch] = cursor.split('.');
  if (filterHash !== hashFilter(scope)) {
    throw new AppError('invalidRequest', 'cursor belongs to another district or other entities');
  }
  if (epoch !== scope.epoch) {
    throw new AppError(
      'epochChanged',
      'The server was restored from a backup; read all changes again without a cursor',
    );
  }
  return stamp;
}

function hashFilter({ districtId, entities }: CursorScope): string {
  return hashSecret([districtId, entities?.join() ?? UNFILTERED_KEY].join()).slice(
    0,
    FILTER_HASH_LENGTH,
  );
}
