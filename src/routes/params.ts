import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AuditCheck } from '../domain/audit/audit';
import type { MatterKey } from '../domain/enforcement/steps';
import type { TaskType } from '../domain/entities/appointment';
import type { ContactRole } from '../domain/entities/contact';
import type { DetectorResult } from '../domain/entities/detectorLog';
import type { DocumentReference } from '../domain/entities/email';
import type { EnergyLawItem } from '../domain/entities/energyLawCheck';
import type { InstallationKind } from '../domain/entities/installation';
import type { EntityName } from '../domain/entities/registry';
import type { CheckKind } from '../domain/entities/statutoryCheck';
import type { VisitOutcome } from '../domain/entities/visit';
import type { FormTemplateName } from '../domain/forms/formTemplates';
import type { LetterRunKind } from '../domain/letterRuns/runItem';
import type { MeasurementType } from '../domain/measurement/checkItems';
import type { CalendarTabParams } from '../pages/calendar/CalendarScreen';
import type { CancellationRequest } from '../pages/invoices/useCancelInvoice';
import type { PlanStreetParams } from '../pages/planning/planValues';
import type { PropertyTab } from '../pages/property/PropertyTabs';
import type { PhotoTarget } from '../services/photos/photos';

export type TabParams = {
  Calendar: CalendarTabParams | undefined;
  Contacts: undefined;
  OpenWork: undefined;
  Documents: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ChangePassword: undefined;

  AppointmentEditor: {
    appointmentId?: string;
    propertyId?: string;
    date?: string;
    userId?: string;
    tasks?: TaskType[];
  };

  Team: undefined;
  TeamMember: { userId: string };
  Invitation: undefined;
  Assignment: undefined;
  HandOver: { date?: string; userId?: string };
  DefectStatistics: undefined;
  Authority: undefined;
  DefectCatalogue: undefined;
  CatalogueEntryEditor: { entryId?: string };
  Matter: MatterKey & { propertyId: string };
  Audit: undefined;
  AuditFindings: { check: AuditCheck };
  Register: undefined;
  HouseRegister: { propertyId: string; year?: number };
  RegisterChanges: { year: number };
  RegisterHandOver: undefined;
  PersonExport: { contactId: string };

  InvoiceEditor: {
    propertyId: string;
    invoiceId?: string;
    appointmentId?: string;
    /** The work of a billing run's proposal, for which the editor then saves a draft. */
    workEntryIds?: string[];
  };
  FormEditor: {
    propertyId: string;
    template: FormTemplateName;
    formDocId?: string;
    appointmentId?: string;
  };
  DocumentViewer: DocumentReference & { opensEmail?: boolean };
  InvoiceCancellation: CancellationRequest;
  InvoicePayments: { propertyId: string; invoiceId: string };
  PaymentEditor: { propertyId: string; invoiceId: string; isRefund?: boolean };
  CashTakings: undefined;
  CashDay: { date: string };
  FirmSettings: undefined;
  MeasurementLimits: undefined;
  WorkProof: { visitId: string };
  AnalyzerRegister: undefined;
  AnalyzerEditor: { analyzerId?: string };
  PriceList: undefined;
  PriceItemEditor: { priceItemId?: string };

  MonthEnd: undefined;
  Billing: undefined;
  Waivers: undefined;
  UnbilledFees: undefined;
  Reminders: undefined;
  LetterRun: { kind: LetterRunKind };
  Credits: undefined;
  DirectDebits: undefined;
  DebitBatches: undefined;
  Mandates: undefined;
  PaperMandate: undefined;
  BankStatement: undefined;
  BankBookings: undefined;
  DatevExport: undefined;
  DatevSettings: undefined;

  DetectorEditor: { propertyId: string; detectorId?: string; unitId?: string };
  DetectorLogEditor: {
    propertyId: string;
    detectorId: string;
    logId?: string;
    result?: DetectorResult;
  };
  DefectEditor: { propertyId: string; defectId?: string; installationId?: string };
  EnergyLawEditor: { propertyId: string; item: EnergyLawItem };

  StatutoryCheckEditor: { propertyId: string; kind: CheckKind; appointmentId?: string };
  StatutoryCheck: { propertyId: string; checkId: string; finishedAppointmentId?: string };
  FeeTable: undefined;
  FeeRateEditor: { rowNo?: string };
  AcceptanceForms: undefined;
  AcceptanceFormEditor: { acceptanceFormId?: string };

  Decree: { propertyId: string };
  DecreeEditor: {
    propertyId: string;
    unitId?: string | null;
    /** Without it, the decree is made from the register or amends the current one. */
    origin?: 'survey' | 'acceptance' | 'entered';
    sourceId?: string;
  };
  LegalRemedy: undefined;
  OutsideProofEditor: { propertyId: string; takenPhotoUri?: string };
  ProofCamera: { propertyId: string };
  ProofPhoto: { proofId: string };

  Import: undefined;

  Measurement: {
    propertyId: string;
    installationId?: string;
    /** The measurement to correct. */
    measurementId?: string;
    appointmentId?: string;
    type?: MeasurementType;
    startsImport?: boolean;
  };
  MeasurementDetail: { measurementId: string };

  PhotoCamera: PhotoTarget;
  PhotoViewer: { photoId: string };
  PhotoEditor: { photoId: string };
  RoofSketch: { propertyId: string };

  OfficeKeys: undefined;
  RecordArchive: undefined;
  CalendarFeed: undefined;
  Exports: undefined;
  RecordHistory: { entity: EntityName; recordId: string };

  Property: { propertyId: string; appointmentId?: string; tab?: PropertyTab };
  PropertyEditor: { propertyId?: string };
  AddressDetail: { propertyId: string; contactId?: string };
  NewContact: { propertyId: string; unitId?: string; role?: ContactRole };
  UnitEditor: { propertyId: string; unitId?: string };
  Installation: { installationId: string };
  InstallationEditor: { propertyId: string; installationId?: string; kind?: InstallationKind };

  Visit: { propertyId: string; appointmentId: string; outcome: VisitOutcome };
  Flats: { propertyId: string; appointmentId: string };
  PlanStreet: PlanStreetParams;
  YearPlan: undefined;
  WorkingTime: { userId: string };
  Notices: { appointmentIds: string[] };

  Sync: undefined;
};

// Types `useNavigation` in the pages, which cannot import from this layer.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
