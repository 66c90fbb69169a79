import type { ServerDatabase } from '../../database/database';
import type { Audience, Author, Recovery } from '../tables';
import { RecordCache } from './recordCache';
import type { RecordState, Transition } from './recordState';

/** The district's row, which the transaction has locked. */
export interface DistrictLock {
  districtId: string;
  stamp: number;
  epoch: string;
  minimumVersion: number;
}

type StateContent = Omit<RecordState, 'districtId' | 'version' | 'updatedAt'>;

const RECOVERY_SIDE_EFFECT: Recovery = { version: 0, fields: [] };

/** Collects a transaction's changes in memory, so that they are written in a few statements. */
export class UnitOfWork {
  readonly cache: RecordCache;
  readonly districtId: string;
  /** Not yet written, oldest first. */
  readonly transitions: Transition[] = [];
  /** Set while a device's copy of a record is applied after a restore. */
  recovery: { recordId: string; supplied: Recovery } | null = null;

  constructor(
    readonly db: ServerDatabase,
    readonly lock: DistrictLock,
    readonly author: Author,
    readonly now: Date,
  ) {
    this.cache = new RecordCache(db);
    this.districtId = lock.districtId;
  }

  /** Records `content` as the version after `before`, but no lower than `minimumVersion`. */
  addVersion(before: RecordState | null, content: StateContent, minimumVersion = 1): RecordState {
    // What a recovery writes happened before the restore, so it stays below the epoch's versions.
    const epochVersion = this.recovery ? 1 : this.lock.minimumVersion;
    return this.addTransition(before, {
      ...content,
      districtId: this.districtId,
      version: Math.max((before?.version ?? 0) + 1, epochVersion, minimumVersion),
      updatedAt: this.now.toISOString(),
    });
  }

  /** Delivers the record again, to another audience or with a new rollup, at the same version. */
  restampRecord(before: RecordState, audience: Audience, values = before.values): void {
    this.addTransition(before, { ...before, audience, values });
  }

  /** Undoes the changes that `work` made if it throws. */
  async runAtomically<Result>(work: () => Promise<Result>): Promise<Result> {
    const transitionCount = this.transitions.length;
    try {
      return await work();
    } catch (error) {
      for (const { before, after } of this.transitions.splice(transitionCount).reverse()) {
        this.cache.setState(after, before);
      }
      throw error;
    }
  }

  reserveStamp(): number {
    this.lock.stamp = Math.max(this.lock.stamp + 1, this.now.getTime());
    return this.lock.stamp;
  }

  private addTransition(before: RecordState | null, after: RecordState): RecordState {
    const recovery =
      this.recovery &&
      (this.recovery.recordId === after.recordId ? this.recovery.supplied : RECOVERY_SIDE_EFFECT);
    this.transitions.push({ before, after, recovery });
    this.cache.setState(after, after);
    return after;
  }
}
