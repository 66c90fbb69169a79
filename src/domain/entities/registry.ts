import { acceptanceForm } from './acceptanceForm';
import { analyzer } from './analyzer';
import { appointment } from './appointment';
import { bankBooking } from './bankBooking';
import { catalogueEntry } from './catalogueEntry';
import { contact } from './contact';
import { debitBatch } from './debitBatch';
import { debitCollection } from './debitCollection';
import { debtor } from './debtor';
import { decree } from './decree';
import { defect } from './defect';
import type { EntityDescription, InputOf, ValuesOf } from './description';
import { detector } from './detector';
import { detectorLog } from './detectorLog';
import { district } from './district';
import { storedDocument } from './document';
import { email } from './email';
import { energyLawCheck } from './energyLawCheck';
import { enforcementStep } from './enforcementStep';
import { feeRate } from './feeRate';
import { formDoc } from './formDoc';
import { installation } from './installation';
import { invoice } from './invoice';
import { mandateRevocation } from './mandateRevocation';
import { measurement } from './measurement';
import { notice } from './notice';
import { noticeReply } from './noticeReply';
import { outsideProof } from './outsideProof';
import { payment } from './payment';
import { photo } from './photo';
import { priceItem } from './priceItem';
import { property } from './property';
import { quarterlyCheck } from './quarterlyCheck';
import { registerClosing } from './registerClosing';
import { reminder } from './reminder';
import { reviewFlag } from './reviewFlag';
import { roofSketch } from './roofSketch';
import { signature } from './signature';
import { statutoryCheck } from './statutoryCheck';
import { unit } from './unit';
import { user } from './user';
import { visit } from './visit';
import { workEntry } from './workEntry';
import { workingTime } from './workingTime';
import { workWaiver } from './workWaiver';

// In dependency order: an entity refers only to itself and to entities above it.
const ENTITIES = {
  district,
  user,
  workingTime,
  priceItem,
  feeRate,
  acceptanceForm,
  analyzer,
  catalogueEntry,
  quarterlyCheck,
  registerClosing,
  property,
  unit,
  contact,
  appointment,
  notice,
  noticeReply,
  installation,
  measurement,
  defect,
  photo,
  roofSketch,
  detector,
  detectorLog,
  energyLawCheck,
  statutoryCheck,
  signature,
  visit,
  workEntry,
  decree,
  outsideProof,
  formDoc,
  mandateRevocation,
  invoice,
  debitBatch,
  debitCollection,
  bankBooking,
  payment,
  debtor,
  reminder,
  workWaiver,
  document: storedDocument,
  email,
  enforcementStep,
  reviewFlag,
};

export type EntityName = keyof typeof ENTITIES;
type FieldsOf<Name extends EntityName> = (typeof ENTITIES)[Name]['fields'];

/** The columns that every synced record has besides its entity's fields. */
export type RecordMetadata = {
  id: string;
  /** The server's version. 0 until the server has acknowledged the record. */
  version: number;
  updatedAt: string;
};

export type EntityValues<Name extends EntityName> = ValuesOf<FieldsOf<Name>>;
export type EntityInput<Name extends EntityName> = InputOf<FieldsOf<Name>>;
export type EntityRecord<Name extends EntityName> = RecordMetadata & EntityValues<Name>;
export type EntityTables = { [Name in EntityName]: EntityRecord<Name> };

/** New records with their ids, for bulk writes. */
export type RecordBatch = { [Name in EntityName]?: (EntityInput<Name> & { id: string })[] };

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function isEntityName(name: string): name is EntityName {
  return (ENTITY_NAMES as string[]).includes(name);
}

/** The description without its field types, for code that handles every entity alike. */
export function getEntity(name: EntityName): EntityDescription {
  return ENTITIES[name] as unknown as EntityDescription;
}
