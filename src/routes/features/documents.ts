export type DocumentsParams = {
  InvoiceEditor: { propertyId: string; invoiceId?: string; appointmentId?: string };
  FormEditor: { propertyId: string; formDocId?: string };
  DocumentViewer: { entity: 'invoice' | 'formDoc' | 'document'; recordId: string };
  FirmSettings: undefined;
  PriceList: undefined;
};

export const documentsScreens = {};
