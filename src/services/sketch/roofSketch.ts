import { findRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { toSketchPaths, type SketchChanges, type SketchPath } from '../../domain/drawing/sketch';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { Session } from '../session/session';

export function getSketchId(propertyId: string): string {
  return deriveRecordId(propertyId, 'roofSketch');
}

export async function listSketchPaths(db: Database, propertyId: string): Promise<SketchPath[]> {
  return (await findRecord(db, 'roofSketch', getSketchId(propertyId)))?.paths ?? [];
}

export async function saveSketchChanges(
  { store }: Pick<Session, 'store'>,
  propertyId: string,
  changes: SketchChanges,
): Promise<void> {
  const id = getSketchId(propertyId);
  const paths = toSketchPaths(changes);
  if (paths.length === 0) return;
  await store.write(async (writer) =>
    (await findRecord(writer.db, 'roofSketch', id))
      ? writer.updateRecord('roofSketch', id, { paths })
      : writer.createRecord('roofSketch', { id, propertyId, paths }),
  );
}
