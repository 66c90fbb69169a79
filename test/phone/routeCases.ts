import type { SeededDistrict } from '../../dev/demo/seedDistrict';

/** The ids of generated records. `propertyId` is Lindenstraße 1. */
export function selectIds({ batch, users }: SeededDistrict) {
  const propertyId = batch.property![0].id;
  const [detector] = batch.detector!;
  const [defect] = batch.defect!;
  const appointment = batch.appointment!.find((record) => record.propertyId === propertyId)!;
  const blockId = batch.unit![0].propertyId;
  const blockAppointment = batch.appointment!.find((record) => record.propertyId === blockId)!;
  const [payment] = batch.payment!;
  const cashPayment = batch.payment!.find(({ method }) => method === 'cash')!;
  return {
    house: { propertyId },
    contact: { contactId: batch.contact![0].id },
    stop: { propertyId, appointmentId: appointment.id },
    blockStop: { propertyId: blockId, appointmentId: blockAppointment.id },
    boiler: { propertyId, installationId: batch.photo![0].installationId },
    detector: { propertyId: detector.propertyId, detectorId: detector.id },
    defect: { propertyId: defect.propertyId, defectId: defect.id },
    matter: {
      propertyId: defect.propertyId,
      matterType: 'defect',
      sourceId: defect.id,
      periodEnd: null,
    },
    invoice: { entity: 'invoice', recordId: batch.invoice![0].id },
    paidInvoice: { propertyId: payment.propertyId, invoiceId: payment.invoiceId },
    cashDay: { date: cashPayment.date },
    survey: { propertyId, checkId: batch.statutoryCheck![0].id },
    measurement: { measurementId: batch.measurement![0].id },
    photo: { photoId: batch.photo![0].id },
    priceItem: { priceItemId: batch.priceItem![0].id },
    visit: { visitId: batch.visit![0].id },
    employee: { userId: users[1].id },
  };
}

type RouteCase = [
  expectedContent: string | RegExp,
  getParams?: (ids: ReturnType<typeof selectIds>) => object,
];

/** Where a screen shows records, the expected content comes from them. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  BankBookings: ['Nothing booked yet'],
  BankStatement: ['Import a statement'],
  Billing: [/selected|Nothing left to bill/],
  Calendar: ['Kastanienallee 1'],
  Contacts: ['Walddörfer Wohnen eG'],
  DatevExport: ['Enter details'],
  DatevSettings: ['Adviser number'],
  DebitBatches: ['No file yet'],
  DirectDebits: ['Nothing to collect'],
  LetterRun: ['Done', () => ({ kind: 'invoices' })],
  Mandates: ['Enter paper mandate'],
  OpenWork: ['Amselweg 1'],
  Documents: ['Invoice U2-0-00001'],
  PaperMandate: ['Paper mandate'],
  Reminders: [/selected|Nothing to remind of/],
  Settings: ['Kehrbezirk Walddörfer'],

  AcceptanceFormEditor: ['Wording', () => ({})],
  AcceptanceForms: ['Tauglichkeit der Abgasanlage'],
  AddressDetail: ['Jan Müller', (ids) => ids.house],
  AnalyzerEditor: ['Identification number', () => ({})],
  AnalyzerRegister: ['testo 300'],
  AppointmentEditor: ['Lindenstraße 1', (ids) => ids.stop],
  Assignment: ['Kastanienallee'],
  Audit: ['Martin Rußmann'],
  AuditFindings: ['Nothing found', () => ({ check: 'unreportedDanger' })],
  Authority: ['Competent authority'],
  CalendarFeed: ['See your appointments in your own calendar app'],
  CashDay: [/U\d-0-\d{5}/, (ids) => ids.cashDay],
  CashTakings: ['Jonas Albers'],
  CatalogueEntryEditor: ['Severity', () => ({})],
  ChangePassword: ['meister@example.com'],
  Credits: ['No money is due back'],
  DefectCatalogue: ['Flue gas escapes into the room.'],
  Decree: ['No decree yet', (ids) => ids.house],
  DecreeEditor: ['Anlage 1 Nr. 3.1 KÜO', (ids) => ids.house],
  DefectEditor: ['Gasgeruch festgestellt.', (ids) => ids.defect],
  // Whether this year has a defect depends on today's date.
  DefectStatistics: [/By severity|No defects in this period/],
  DetectorEditor: ['ABUS', (ids) => ids.detector],
  DetectorLogEditor: ['Test alarm sounds', (ids) => ids.detector],
  DocumentViewer: ['PDF: Invoice', (ids) => ids.invoice],
  EnergyLawEditor: ['Not applicable', (ids) => ({ ...ids.house, item: 'pipeInsulation' })],
  Exports: ['Invoice journal'],
  FeeRateEditor: ['11.7', () => ({ rowNo: '2.1' })],
  FeeTable: ['€1.40'],
  FirmSettings: ['Schornsteinfegerbetrieb Rußmann'],
  Flats: ['0 of 40 done', (ids) => ids.blockStop],
  FormEditor: ['Jan Müller', (ids) => ({ ...ids.house, template: 'sepaMandate' })],
  HandOver: ['Lindenstraße 1', (ids) => ids.employee],
  HouseRegister: ['Jan Müller', (ids) => ids.house],
  Import: ['Choose file'],
  Installation: [/Vaillant.*Uploaded/, (ids) => ids.boiler],
  InstallationEditor: ['Hauswirtschaftsraum', (ids) => ids.boiler],
  Invitation: ['Send invitation'],
  InvoiceCancellation: [
    'The customer has paid €',
    (ids) => ({ ...ids.paidInvoice, kind: 'correction' }),
  ],
  InvoiceEditor: ['Abgaswegeüberprüfung', (ids) => ids.stop],
  InvoicePayments: ['Invoice U2-0-00001', (ids) => ids.paidInvoice],
  Matter: ['Gasgeruch festgestellt.', (ids) => ids.matter],
  LegalRemedy: ['Widerspruch'],
  Measurement: [/Last: \d+\sppm/, (ids) => ids.house],
  MeasurementDetail: ['The requirements are met.', (ids) => ids.measurement],
  MeasurementLimits: ['1000'],
  MonthEnd: ['Nothing to do'],
  NewContact: ['Lindenstraße 1, 22359 Hamburg', (ids) => ids.house],
  Notices: ['Jan Müller', (ids) => ({ appointmentIds: [ids.stop.appointmentId] })],
  RecordArchive: ['The archive is empty'],
  OfficeKeys: ['No program connected'],
  OutsideProofEditor: ['Vaillant', (ids) => ids.house],
  PaymentEditor: ['Invoice U2-0-00001', (ids) => ids.paidInvoice],
  PersonExport: ['Lindenstraße 1, 22359 Hamburg', (ids) => ids.contact],
  PhotoCamera: ['Take photo', (ids) => ({ ...ids.boiler, area: 'fireplace', defectId: null })],
  PhotoEditor: ['Drawing area', (ids) => ids.photo],
  PhotoViewer: ['| Photo |', (ids) => ids.photo],
  PlanStreet: ['Kastanienallee'],
  PriceItemEditor: ['Schornstein kehren', (ids) => ids.priceItem],
  PriceList: ['Schornstein kehren'],
  ProofCamera: ['Take photo', (ids) => ids.house],
  // A district of this size has no Formblatt.
  ProofPhoto: ['Deleted', (ids) => ({ proofId: ids.house.propertyId })],
  Property: ['Hund im Garten', (ids) => ids.stop],
  PropertyEditor: ['Hund im Garten', (ids) => ids.house],
  RecordHistory: ['Created', (ids) => ids.invoice],
  Register: ['Measurement statistics'],
  RegisterChanges: ['Nothing has changed', () => ({ year: 2026 })],
  RegisterHandOver: ['Anlagenverzeichnis'],
  RoofSketch: ['Drawing area', (ids) => ids.house],
  StatutoryCheck: ['Fee invoice', (ids) => ids.survey],
  StatutoryCheckEditor: ['Vaillant', (ids) => ({ ...ids.house, kind: 'survey' })],
  Sync: ['Nothing is waiting'],
  Team: [/Lena Brodersen.*Not synced yet/],
  TeamMember: ['Has not signed in on any device yet.', (ids) => ids.employee],
  UnbilledFees: ['Surveys and acceptances without an invoice'],
  UnitEditor: ['Number of flats', (ids) => ids.house],
  Visit: ['Still open: Measurement', (ids) => ({ ...ids.stop, outcome: 'done' })],
  Waivers: ['Nothing was left unbilled'],
  WorkingTime: ['Lunch break in minutes', (ids) => ids.employee],
  WorkProof: ['Formblatt', (ids) => ids.visit],
  YearPlan: ['Amselweg'],
};

/** By the tab's label, for Lindenstraße 1. */
export const PROPERTY_TAB_CONTENT = {
  'House file': 'Anlagenverzeichnis',
  Installations: 'Connecting piece (Hauswirtschaftsraum)',
  Measurement: 'Flue-gas loss 5.4',
  Detectors: 'Add detector',
  'Energy-law': 'Pipe insulation',
};
