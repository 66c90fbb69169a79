export interface Address {
  street: string | null;
  houseNo: string | null;
  postcode: string | null;
  city: string | null;
}

/** `Lindenstraße 2`. */
export function formatStreetLine({ street, houseNo }: Pick<Address, 'street' | 'houseNo'>): string {
  return [street, houseNo].filter(Boolean).join(' ');
}

/** `01067 Dresden`. */
export function formatCityLine({ postcode, city }: Pick<Address, 'postcode' | 'city'>): string {
  return [postcode, city].filter(Boolean).join(' ');
}

/** `Lindenstraße 2, 01067 Dresden`. */
export function formatAddress(address: Address): string {
  return [formatStreetLine(address), formatCityLine(address)].filter(Boolean).join(', ');
}
