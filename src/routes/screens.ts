import type { ComponentType } from 'react';
import { ChangePasswordScreen } from '../pages/account/ChangePasswordScreen';
import { AnalyzerEditorScreen } from '../pages/analyzer/AnalyzerEditorScreen';
import { AnalyzerRegisterScreen } from '../pages/analyzer/AnalyzerRegisterScreen';
import { AuditScreen } from '../pages/audit/AuditScreen';
import { AuditFindingsScreen } from '../pages/audit/FindingList';
import { BankBookingsScreen } from '../pages/banking/BankBookingsScreen';
import { BankStatementScreen } from '../pages/banking/BankStatementScreen';
import { DatevExportScreen } from '../pages/banking/DatevExportScreen';
import { DatevSettingsScreen } from '../pages/banking/DatevSettingsScreen';
import { DebitBatchesScreen } from '../pages/banking/DebitBatchesScreen';
import { DirectDebitsScreen } from '../pages/banking/DirectDebitsScreen';
import { MandatesScreen } from '../pages/banking/MandatesScreen';
import { PaperMandateScreen } from '../pages/banking/PaperMandateScreen';
import { BillingScreen } from '../pages/billing/BillingScreen';
import { WaiversScreen } from '../pages/billing/WaiversScreen';
import { AppointmentEditorScreen } from '../pages/calendar/AppointmentEditorScreen';
import { AddressDetailScreen } from '../pages/contacts/AddressDetailScreen';
import { NewContactScreen } from '../pages/contacts/NewContactScreen';
import { DecreeEditorScreen } from '../pages/decrees/DecreeEditorScreen';
import { DecreeScreen } from '../pages/decrees/DecreeScreen';
import { LegalRemedyScreen } from '../pages/decrees/LegalRemedyScreen';
import { OutsideProofEditorScreen } from '../pages/decrees/OutsideProofEditorScreen';
import { ProofCameraScreen } from '../pages/decrees/ProofCameraScreen';
import { ProofPhotoScreen } from '../pages/decrees/ProofPhotoScreen';
import { CatalogueEntryEditorScreen } from '../pages/defects/CatalogueEntryEditorScreen';
import { DefectCatalogueScreen } from '../pages/defects/DefectCatalogueScreen';
import { DefectEditorScreen } from '../pages/defects/DefectEditorScreen';
import { DetectorEditorScreen } from '../pages/detectors/DetectorEditorScreen';
import { DetectorLogEditorScreen } from '../pages/detectors/DetectorLogEditorScreen';
import { AssignmentScreen } from '../pages/district/assignment/AssignmentScreen';
import { HandOverScreen } from '../pages/district/handOver/HandOverScreen';
import { DefectStatisticsScreen } from '../pages/district/statistics/DefectStatisticsScreen';
import { InvitationScreen } from '../pages/district/team/InvitationScreen';
import { TeamMemberScreen } from '../pages/district/team/MemberDetail';
import { TeamScreen } from '../pages/district/team/TeamScreen';
import { DocumentViewerScreen } from '../pages/documents/DocumentViewer';
import { EnergyLawEditorScreen } from '../pages/energyLaw/EnergyLawEditorScreen';
import { AuthorityScreen } from '../pages/enforcement/AuthorityScreen';
import { MatterScreen } from '../pages/enforcement/MatterScreen';
import { FeeRateEditorScreen } from '../pages/fees/FeeRateEditorScreen';
import { FeeTableScreen } from '../pages/fees/FeeTableScreen';
import { UnbilledFeesScreen } from '../pages/fees/UnbilledFeesScreen';
import { FirmSettingsScreen } from '../pages/firm/FirmSettingsScreen';
import { MeasurementLimitsScreen } from '../pages/firm/MeasurementLimitsScreen';
import { PriceItemEditorScreen } from '../pages/firm/PriceItemEditorScreen';
import { PriceListScreen } from '../pages/firm/PriceListScreen';
import { FormEditorScreen } from '../pages/forms/FormEditorScreen';
import { ImportScreen } from '../pages/import/ImportScreen';
import { InstallationEditorScreen } from '../pages/installations/InstallationEditorScreen';
import { InstallationScreen } from '../pages/installations/InstallationScreen';
import { InvoiceCancellationScreen } from '../pages/invoices/InvoiceCancellationScreen';
import { InvoiceEditorScreen } from '../pages/invoices/InvoiceEditorScreen';
import { LetterRunScreen } from '../pages/letterRuns/LetterRunScreen';
import { MeasurementDetailScreen } from '../pages/measurement/MeasurementDetailScreen';
import { MeasurementScreen } from '../pages/measurement/MeasurementScreen';
import { MonthEndScreen } from '../pages/monthEnd/MonthEndScreen';
import { NoticesScreen } from '../pages/notices/NoticesScreen';
import { CalendarFeedScreen } from '../pages/office/CalendarFeedScreen';
import { ExportsScreen } from '../pages/office/ExportsScreen';
import { OfficeKeysScreen } from '../pages/office/OfficeKeysScreen';
import { RecordHistoryScreen } from '../pages/office/RecordHistoryScreen';
import { CashDayScreen } from '../pages/payments/CashDayScreen';
import { CashTakingsScreen } from '../pages/payments/CashTakingsScreen';
import { CreditsScreen } from '../pages/payments/CreditsScreen';
import { InvoicePaymentsScreen } from '../pages/payments/InvoicePaymentsScreen';
import { PaymentEditorScreen } from '../pages/payments/PaymentEditorScreen';
import { PhotoCameraScreen } from '../pages/photos/PhotoCameraScreen';
import { PhotoEditorScreen } from '../pages/photos/PhotoEditorScreen';
import { PhotoViewerScreen } from '../pages/photos/PhotoViewerScreen';
import { PlanStreetScreen } from '../pages/planning/PlanStreetScreen';
import { WorkingTimeScreen } from '../pages/planning/WorkingTimeScreen';
import { YearPlanScreen } from '../pages/planning/year/YearPlanScreen';
import { PropertyEditorScreen } from '../pages/property/PropertyEditorScreen';
import { PropertyScreen } from '../pages/property/PropertyScreen';
import { UnitEditorScreen } from '../pages/property/UnitEditorScreen';
import { RecordArchiveScreen } from '../pages/recordArchive/RecordArchiveScreen';
import { HouseRegisterScreen } from '../pages/register/HouseRegisterScreen';
import { PersonExportScreen } from '../pages/register/PersonExportScreen';
import { RegisterChangesScreen } from '../pages/register/RegisterChangesScreen';
import { RegisterHandOverScreen } from '../pages/register/RegisterHandOverScreen';
import { RegisterScreen } from '../pages/register/RegisterScreen';
import { RemindersScreen } from '../pages/reminders/RemindersScreen';
import { RoofSketchScreen } from '../pages/sketch/RoofSketchScreen';
import { AcceptanceFormEditorScreen } from '../pages/statutoryChecks/AcceptanceFormEditorScreen';
import { AcceptanceFormsScreen } from '../pages/statutoryChecks/AcceptanceFormsScreen';
import { StatutoryCheckEditorScreen } from '../pages/statutoryChecks/StatutoryCheckEditorScreen';
import { StatutoryCheckScreen } from '../pages/statutoryChecks/StatutoryCheckScreen';
import { SyncScreen } from '../pages/sync/SyncScreen';
import { FlatsScreen } from '../pages/visits/FlatsScreen';
import { VisitScreen } from '../pages/visits/VisitScreen';
import { WorkProofScreen } from '../pages/visits/WorkProofScreen';
import type { StackParams } from './params';
import { TabNavigator } from './TabNavigator';

export const SCREENS: Record<keyof StackParams, ComponentType> = {
  Tabs: TabNavigator,
  ChangePassword: ChangePasswordScreen,

  AppointmentEditor: AppointmentEditorScreen,

  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  Invitation: InvitationScreen,
  Assignment: AssignmentScreen,
  HandOver: HandOverScreen,
  DefectStatistics: DefectStatisticsScreen,
  Authority: AuthorityScreen,
  DefectCatalogue: DefectCatalogueScreen,
  CatalogueEntryEditor: CatalogueEntryEditorScreen,
  Matter: MatterScreen,
  Audit: AuditScreen,
  AuditFindings: AuditFindingsScreen,
  Register: RegisterScreen,
  HouseRegister: HouseRegisterScreen,
  RegisterChanges: RegisterChangesScreen,
  RegisterHandOver: RegisterHandOverScreen,
  PersonExport: PersonExportScreen,

  InvoiceEditor: InvoiceEditorScreen,
  FormEditor: FormEditorScreen,
  DocumentViewer: DocumentViewerScreen,
  InvoiceCancellation: InvoiceCancellationScreen,
  InvoicePayments: InvoicePaymentsScreen,
  PaymentEditor: PaymentEditorScreen,
  CashTakings: CashTakingsScreen,
  CashDay: CashDayScreen,
  FirmSettings: FirmSettingsScreen,
  MeasurementLimits: MeasurementLimitsScreen,
  WorkProof: WorkProofScreen,
  AnalyzerRegister: AnalyzerRegisterScreen,
  AnalyzerEditor: AnalyzerEditorScreen,
  PriceList: PriceListScreen,
  PriceItemEditor: PriceItemEditorScreen,

  MonthEnd: MonthEndScreen,
  Billing: BillingScreen,
  Waivers: WaiversScreen,
  UnbilledFees: UnbilledFeesScreen,
  Reminders: RemindersScreen,
  LetterRun: LetterRunScreen,
  Credits: CreditsScreen,
  DirectDebits: DirectDebitsScreen,
  DebitBatches: DebitBatchesScreen,
  Mandates: MandatesScreen,
  PaperMandate: PaperMandateScreen,
  BankStatement: BankStatementScreen,
  BankBookings: BankBookingsScreen,
  DatevExport: DatevExportScreen,
  DatevSettings: DatevSettingsScreen,

  DetectorEditor: DetectorEditorScreen,
  DetectorLogEditor: DetectorLogEditorScreen,
  DefectEditor: DefectEditorScreen,
  EnergyLawEditor: EnergyLawEditorScreen,

  StatutoryCheckEditor: StatutoryCheckEditorScreen,
  StatutoryCheck: StatutoryCheckScreen,
  FeeTable: FeeTableScreen,
  FeeRateEditor: FeeRateEditorScreen,
  AcceptanceForms: AcceptanceFormsScreen,
  AcceptanceFormEditor: AcceptanceFormEditorScreen,

  Decree: DecreeScreen,
  DecreeEditor: DecreeEditorScreen,
  LegalRemedy: LegalRemedyScreen,
  OutsideProofEditor: OutsideProofEditorScreen,
  ProofCamera: ProofCameraScreen,
  ProofPhoto: ProofPhotoScreen,

  Import: ImportScreen,

  Measurement: MeasurementScreen,
  MeasurementDetail: MeasurementDetailScreen,

  PhotoCamera: PhotoCameraScreen,
  PhotoViewer: PhotoViewerScreen,
  PhotoEditor: PhotoEditorScreen,
  RoofSketch: RoofSketchScreen,

  CalendarFeed: CalendarFeedScreen,
  Exports: ExportsScreen,
  OfficeKeys: OfficeKeysScreen,
  RecordArchive: RecordArchiveScreen,
  RecordHistory: RecordHistoryScreen,

  Property: PropertyScreen,
  PropertyEditor: PropertyEditorScreen,
  AddressDetail: AddressDetailScreen,
  NewContact: NewContactScreen,
  UnitEditor: UnitEditorScreen,
  Installation: InstallationScreen,
  InstallationEditor: InstallationEditorScreen,

  Visit: VisitScreen,
  Flats: FlatsScreen,
  PlanStreet: PlanStreetScreen,
  YearPlan: YearPlanScreen,
  WorkingTime: WorkingTimeScreen,
  Notices: NoticesScreen,

  Sync: SyncScreen,
};
