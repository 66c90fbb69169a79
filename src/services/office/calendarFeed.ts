import { requestCalendarFeed, requestFeedDeletion } from '../../api/officeApi';
import type { DocumentLanguage } from '../../domain/entities/district';
import type { CreatedCalendarFeed } from '../../domain/office/calendarFeed';
import type { Session } from '../session/session';

type FeedSession = Pick<Session, 'api' | 'platform' | 'device'>;

function buildStorageKey({ device }: FeedSession): string {
  return `calendarFeed.${device.id}`;
}

/** The server keeps only a hash of the address, so this device stores it for sharing. */
export async function startCalendarFeed(
  session: FeedSession,
  language: DocumentLanguage,
): Promise<CreatedCalendarFeed> {
  const feed = await requestCalendarFeed(session.api, language);
  await session.platform.secureStorage.setItem(buildStorageKey(session), JSON.stringify(feed));
  return feed;
}

export async function stopCalendarFeed(session: FeedSession): Promise<void> {
  await requestFeedDeletion(session.api);
  await session.platform.secureStorage.deleteItem(buildStorageKey(session));
}

/** The last feed that this device started. It may have ended since. */
export async function loadStoredFeed(session: FeedSession): Promise<CreatedCalendarFeed | null> {
  const json = await session.platform.secureStorage.getItem(buildStorageKey(session));
  return json === null ? null : (JSON.parse(json) as CreatedCalendarFeed);
}
