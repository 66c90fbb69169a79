import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CalendarTabParams } from '../pages/calendar/CalendarScreen';
import type { AccountParams } from './features/account';
import type { CalendarParams } from './features/calendar';
import type { DistrictParams } from './features/district';
import type { DocumentsParams } from './features/documents';
import type { FindingsParams } from './features/findings';
import type { ImporterParams } from './features/importer';
import type { MeasurementParams } from './features/measurement';
import type { MediaParams } from './features/media';
import type { OfficeParams } from './features/office';
import type { PropertyParams } from './features/property';
import type { RoundParams } from './features/round';
import type { SyncParams } from './features/sync';

export type TabParams = {
  Calendar: CalendarTabParams | undefined;
  Contacts: undefined;
  OpenWork: undefined;
  Documents: undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CalendarParams &
  DistrictParams &
  DocumentsParams &
  FindingsParams &
  ImporterParams &
  MeasurementParams &
  MediaParams &
  OfficeParams &
  PropertyParams &
  RoundParams &
  SyncParams;

// Types `useNavigation` in the pages, which cannot import from this layer.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
