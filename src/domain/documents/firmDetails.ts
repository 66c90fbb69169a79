import type { PaymentMethod } from '../entities/payment';
import { AppError } from '../errors/appError';
import type { Issuer } from './parties';

const DETAIL_CHECKS = {
  name: (issuer: Issuer) => Boolean(issuer.firmName),
  address: (issuer: Issuer) => Boolean(issuer.street && issuer.postcode && issuer.city),
  taxId: (issuer: Issuer) => Boolean(issuer.taxNumber || issuer.vatId),
  iban: (issuer: Issuer) => Boolean(issuer.iban),
  creditorId: (issuer: Issuer) => Boolean(issuer.creditorId),
};

export type FirmDetail = keyof typeof DETAIL_CHECKS;

/** UStG § 14(4) nos. 1 and 2, and an account if the customer is to pay by transfer. */
export function listInvoiceFirmDetails(method: PaymentMethod | null): FirmDetail[] {
  return method === 'transfer'
    ? ['name', 'address', 'taxId', 'iban']
    : ['name', 'address', 'taxId'];
}

export function listMissingFirmDetails(
  issuer: Issuer,
  requiredDetails: readonly FirmDetail[],
): FirmDetail[] {
  return requiredDetails.filter((detail) => !DETAIL_CHECKS[detail](issuer));
}

export function assertFirmDetails(issuer: Issuer, requiredDetails: readonly FirmDetail[]): void {
  const missingDetails = listMissingFirmDetails(issuer, requiredDetails);
  if (missingDetails.length > 0) {
    throw new AppError('firmDetailsMissing', `The issuer lacks: ${missingDetails.join(', ')}`);
  }
}
