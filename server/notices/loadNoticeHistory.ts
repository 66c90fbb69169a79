import type { EntityName, EntityValues } from '../../src/domain/entities/registry';
import {
  buildNoticeHistories,
  EMPTY_HISTORY,
  type NoticeHistory,
} from '../../src/domain/notices/noticeHistory';
import type { RecordCache } from '../sync/write/recordCache';
import { isDeleted } from '../sync/write/recordState';

const HISTORY_ENTITIES: EntityName[] = ['notice', 'noticeReply', 'email', 'contact', 'unit'];

/** What the addressees at one property were told and have replied, with the cache's unsaved changes. */
export async function loadNoticeHistory(
  cache: RecordCache,
  { propertyId, appointmentId }: { propertyId: string; appointmentId: string },
): Promise<NoticeHistory> {
  const states = await cache.listPropertyStates(propertyId, HISTORY_ENTITIES);

  function listRecords<Name extends EntityName>(
    entity: Name,
  ): (EntityValues<Name> & { id: string })[] {
    return states
      .filter((state) => state.entity === entity && !isDeleted(state))
      .map(({ recordId, values }) => ({ ...(values as EntityValues<Name>), id: recordId }));
  }

  const histories = buildNoticeHistories({
    notices: listRecords('notice'),
    replies: listRecords('noticeReply'),
    emails: listRecords('email'),
    contacts: listRecords('contact'),
    units: listRecords('unit'),
  });
  return histories.get(appointmentId) ?? EMPTY_HISTORY;
}
