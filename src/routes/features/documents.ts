import type { DocumentReference } from '../../domain/entities/email';
import type { FormTemplateName } from '../../domain/forms/formTemplates';
import { CashTakingsScreen } from '../../pages/documents/CashTakingsScreen';
import { DocumentViewerScreen } from '../../pages/documents/DocumentViewer';
import { FirmSettingsScreen } from '../../pages/firm/FirmSettingsScreen';
import { MeasurementLimitsScreen } from '../../pages/firm/MeasurementLimitsScreen';
import { PriceItemEditorScreen } from '../../pages/firm/PriceItemEditorScreen';
import { PriceListScreen } from '../../pages/firm/PriceListScreen';
import { FormEditorScreen } from '../../pages/forms/FormEditorScreen';
import { InvoiceEditorScreen } from '../../pages/invoices/InvoiceEditorScreen';

export type DocumentsParams = {
  InvoiceEditor: { propertyId: string; invoiceId?: string; appointmentId?: string };
  FormEditor: {
    propertyId: string;
    template: FormTemplateName;
    formDocId?: string;
    appointmentId?: string;
  };
  DocumentViewer: DocumentReference & { opensEmail?: boolean };
  CashTakings: undefined;
  FirmSettings: undefined;
  MeasurementLimits: undefined;
  PriceList: undefined;
  PriceItemEditor: { priceItemId?: string };
};

export const documentsScreens = {
  InvoiceEditor: InvoiceEditorScreen,
  FormEditor: FormEditorScreen,
  DocumentViewer: DocumentViewerScreen,
  CashTakings: CashTakingsScreen,
  FirmSettings: FirmSettingsScreen,
  MeasurementLimits: MeasurementLimitsScreen,
  PriceList: PriceListScreen,
  PriceItemEditor: PriceItemEditorScreen,
};
