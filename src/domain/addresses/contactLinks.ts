import { formatAddress, type Address } from './addressFormat';

export interface ContactChannels {
  phone: string | null;
  mobile: string | null;
  email: string | null;
}

export interface MapLocation extends Address {
  lat?: number | null;
  lon?: number | null;
}

export type ContactAction = 'call' | 'email' | 'text' | 'map';

/** The URL of each action, or null if its data is missing. */
export function buildContactLinks(
  channels: ContactChannels | undefined,
  location: MapLocation,
  operatingSystem: string,
): Record<ContactAction, string | null> {
  const phone = toDialString(channels?.phone);
  const mobile = toDialString(channels?.mobile);
  const email = channels?.email?.trim();
  return {
    call: phone || mobile ? `tel:${phone || mobile}` : null,
    text: phone || mobile ? `sms:${mobile || phone}` : null,
    email: email ? `mailto:${encodeURIComponent(email).replace('%40', '@')}` : null,
    map: buildMapLink(location, operatingSystem),
  };
}

/** The first number in `text`, without the `(0)` that follows a country code. */
function toDialString(text: string | null | undefined): string {
  const [firstNumber = ''] = text?.match(/\+?\d[\d\s()./–-]*/) ?? [];
  return firstNumber.replace('(0)', '').replace(/[^\d+]/g, '');
}

function buildMapLink(location: MapLocation, operatingSystem: string): string {
  const address = encodeURIComponent(formatAddress(location));
  const { lat, lon } = location;
  const coordinates = lat != null && lon != null ? `${lat},${lon}` : null;
  if (operatingSystem === 'ios') {
    return `https://maps.apple.com/?q=${address}${coordinates ? `&ll=${coordinates}` : ''}`;
  }
  return `geo:0,0?q=${coordinates ?? address}`;
}
