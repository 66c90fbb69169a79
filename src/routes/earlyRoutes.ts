import type { StackParams, TabParams } from './params';

type Params = StackParams & TabParams;
type RouteName = keyof Params;
type PropertyRouteName = {
  [Name in RouteName]: 'propertyId' extends keyof Params[Name] ? Name : never;
}[RouteName];

// While the first sync still loads, only the routes in this file open. List a route only if it
// reads nothing but the firm's own records and those of one property.

/** They open if their `propertyId` is one of the day's stops. */
const PROPERTY_ROUTES: readonly string[] = [
  'AddressDetail',
  'Decree',
  'DecreeEditor',
  'DefectEditor',
  'DetectorEditor',
  'DetectorLogEditor',
  'EnergyLawEditor',
  'Flats',
  'FormEditor',
  'InstallationEditor',
  'InvoiceEditor',
  'InvoicePayments',
  'Matter',
  'Measurement',
  'NewContact',
  'OutsideProofEditor',
  'PaymentEditor',
  'PhotoCamera',
  'ProofCamera',
  'Property',
  'PropertyEditor',
  'RoofSketch',
  'StatutoryCheck',
  'StatutoryCheckEditor',
  'UnitEditor',
  'Visit',
] satisfies PropertyRouteName[];

const UNCONDITIONAL_ROUTES: readonly string[] = [
  // These show only what is complete.
  'Calendar',
  'ChangePassword',
  'Settings',
  'Sync',
  'Tabs',
  // These show one record. Meanwhile only its property's screens lead to them.
  'DocumentViewer',
  'Installation',
  'InvoiceCancellation',
  'MeasurementDetail',
  'PhotoEditor',
  'PhotoViewer',
  'ProofPhoto',
  'WorkProof',
] satisfies RouteName[];

export interface OpenedRoute {
  name: string;
  params?: object;
}

/** Whether the route can open on a device that has all records only of `loadedPropertyIds`. */
export function canOpenEarly({ name, params }: OpenedRoute, loadedPropertyIds: string[]): boolean {
  if (!PROPERTY_ROUTES.includes(name)) return UNCONDITIONAL_ROUTES.includes(name);
  const { propertyId } = (params ?? {}) as { propertyId?: string };
  return propertyId !== undefined && loadedPropertyIds.includes(propertyId);
}
