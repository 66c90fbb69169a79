import type { Letterhead } from '../documents/frame/page';
import { buildIssuer } from '../domain/documents/parties';
import { useRecord } from './useRecord';
import { useSession } from './useSession';

export type Firm = Pick<Letterhead, 'issuer' | 'language'>;

/** The firm as a new document would name it; undefined until the district has loaded. */
export function useFirm(): Firm | undefined {
  const district = useRecord('district', useSession().user.districtId);
  return district
    ? { issuer: buildIssuer(district), language: district.documentLanguage }
    : undefined;
}
