import { formatAddress, type Address } from './addressFormat';
import { listPhoneNumbers, toDialString } from './phoneNumbers';

export interface ContactChannels {
  phone: string | null;
  mobile: string | null;
  email: string | null;
}

export interface MapLocation extends Address {
  country: string | null;
  lat?: number | null;
  lon?: number | null;
}

export type PhoneAction = 'call' | 'text';
export type ContactAction = PhoneAction | 'email' | 'map';

const PHONE_SCHEMES = { call: 'tel', text: 'sms' };

/** A call can go to every number. A text message goes to a mobile one, if there is any. */
export function listActionNumbers(
  channels: ContactChannels | undefined,
): Record<PhoneAction, string[]> {
  const phoneNumbers = listPhoneNumbers(channels?.phone);
  const mobileNumbers = listPhoneNumbers(channels?.mobile);
  return {
    call: [...new Set([...phoneNumbers, ...mobileNumbers])],
    text: mobileNumbers.length > 0 ? mobileNumbers : phoneNumbers,
  };
}

export function buildPhoneLink(action: PhoneAction, number: string): string {
  return `${PHONE_SCHEMES[action]}:${toDialString(number)}`;
}

export function buildEmailLink(email: string): string {
  return `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}`;
}

export function buildMapLink(location: MapLocation, operatingSystem: string): string {
  const { country, lat, lon } = location;
  const address = encodeURIComponent([formatAddress(location), country].filter(Boolean).join(', '));
  const coordinates = lat != null && lon != null ? `${lat},${lon}` : null;
  if (operatingSystem === 'ios') {
    return `https://maps.apple.com/?q=${address}${coordinates ? `&ll=${coordinates}` : ''}`;
  }
  return `geo:0,0?q=${coordinates ?? address}`;
}
