import type { EntityName } from '../../domain/entities/registry';

export type OfficeParams = {
  OfficeKeys: undefined;
  CalendarFeed: undefined;
  Exports: undefined;
  RecordHistory: { entity: EntityName; recordId: string };
};

export const officeScreens = {};
