import { findSweepSignature } from '../../database/queries/sweepSignature';
import type { ReportContext } from '../documentKind';

interface SweepSignature {
  /** Null leaves the line blank, to be signed on paper. */
  sweepSignaturePath: string | null;
  awaitedSignerId: string | null;
}

/** Only the device of the user `signerId` has their signature. Nobody signs for a colleague. */
export async function loadSweepSignature(
  { db, user }: ReportContext,
  signerId: string | null,
): Promise<SweepSignature> {
  const sweepSignaturePath = signerId === user.id ? await findSweepSignature(db) : null;
  return { sweepSignaturePath, awaitedSignerId: sweepSignaturePath ? null : signerId };
}
