import type { Session } from '../session/session';

export async function markFlagReviewed(
  { store, platform }: Pick<Session, 'store' | 'platform'>,
  flagId: string,
): Promise<void> {
  const reviewedAt = platform.clock.getNow().toISOString();
  await store.write((writer) => writer.updateRecord('reviewFlag', flagId, { reviewedAt }));
}
