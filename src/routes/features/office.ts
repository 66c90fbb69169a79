import type { EntityName } from '../../domain/entities/registry';
import { CalendarFeedScreen } from '../../pages/office/CalendarFeedScreen';
import { ExportsScreen } from '../../pages/office/ExportsScreen';
import { OfficeKeysScreen } from '../../pages/office/OfficeKeysScreen';
import { RecordHistoryScreen } from '../../pages/office/RecordHistoryScreen';

export type OfficeParams = {
  OfficeKeys: undefined;
  CalendarFeed: undefined;
  Exports: undefined;
  RecordHistory: { entity: EntityName; recordId: string };
};

export const officeScreens = {
  CalendarFeed: CalendarFeedScreen,
  Exports: ExportsScreen,
  OfficeKeys: OfficeKeysScreen,
  RecordHistory: RecordHistoryScreen,
};
