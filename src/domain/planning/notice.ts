import { formatStreetLine } from '../addresses/addressFormat';
import type { EntityRecord } from '../entities/registry';

/** Announces an appointment to a house, or to one flat of a block. */
export interface Notice {
  appointment: EntityRecord<'appointment'>;
  property: EntityRecord<'property'>;
  unit: EntityRecord<'unit'> | null;
  contactName: string | null;
  toAddress: string | null;
}

export function formatNoticeAddress({ property, unit }: Notice): string {
  return [formatStreetLine(property), unit?.label].filter(Boolean).join(', ');
}
