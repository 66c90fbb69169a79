import { randomUUID } from 'node:crypto';
import { findAddressee } from '../../../src/domain/documents/addressee';
import type { EntityInput } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import type { ImportedEntity, ImportOutcome } from '../../../src/domain/import/importProtocol';
import { buildValueKey } from '../list/identityKeys';
import { CONTACT_RULES, INSTALLATION_RULES } from './childMatchRules';
import { computeChanges } from './computeChanges';
import { matchRecords } from './matchRecords';
import type { StoredProperty, StoredRecord } from './storedRecords';

export interface PlannedRecord {
  entity: ImportedEntity | 'unit';
  id: string;
  outcome: ImportOutcome;
  /** All values of a new record, or the changed ones of a stored record. */
  values: UntypedValues;
  /** What to remember for the next import. Undefined if the list says nothing new. */
  importedValues?: UntypedValues;
}

/** Plans the records of one listed property, in dependency order. It deletes nothing. */
export function planProperty(
  { contacts, installations, ...values }: ListedProperty,
  stored: StoredProperty | undefined,
  masterId: string,
): PlannedRecord[] {
  const property = planRecord('property', values, stored);
  if (!stored) property.values.assignedUserId = masterId;
  const propertyId = property.id;
  const units: PlannedRecord[] = [];
  const unitIds = new Map<string, string>();
  for (const { current, imported } of stored?.units ?? []) {
    unitIds.set(buildValueKey(current.label), current.id);
    if (imported) unitIds.set(buildValueKey(imported.label), current.id);
  }

  function attachToProperty<Listed extends { unit?: string }>({
    unit: label,
    ...listedValues
  }: Listed): Omit<Listed, 'unit'> & { propertyId: string; unitId?: string } {
    if (!label) return { ...listedValues, propertyId };
    let unitId = unitIds.get(buildValueKey(label));
    if (!unitId) {
      const unit = planRecord('unit', { propertyId, label }, undefined);
      units.push(unit);
      unitId = unit.id;
      unitIds.set(buildValueKey(label), unitId);
    }
    return { ...listedValues, propertyId, unitId };
  }

  const children = [
    ...planContacts(contacts.map(attachToProperty), stored?.contacts ?? [], stored?.units ?? []),
    ...planInstallations(installations.map(attachToProperty), stored?.installations ?? []),
  ];
  return [property, ...units, ...children];
}

function planInstallations(
  installations: EntityInput<'installation'>[],
  storedInstallations: StoredRecord<'installation'>[],
): PlannedRecord[] {
  const fireplaces = storedInstallations.filter(({ current }) => current.kind === 'fireplace');
  const matches = matchRecords(installations, fireplaces, INSTALLATION_RULES);
  return installations.map((listed) => planRecord('installation', listed, matches.get(listed)));
}

/** A new contact takes over the invoices if it has the role of a billed one that left the list. */
function planContacts(
  contacts: EntityInput<'contact'>[],
  storedContacts: StoredRecord<'contact'>[],
  storedUnits: StoredRecord<'unit'>[],
): PlannedRecord[] {
  const matches = matchRecords(contacts, storedContacts, CONTACT_RULES);
  const matchedContacts = new Set(matches.values());
  const addressBook = {
    contacts: storedContacts.map(({ current }) => current),
    units: storedUnits.map(({ current }) => current),
  };
  const billedContact = findAddressee('billing', addressBook, null);
  const predecessor = storedContacts.find(
    (stored) => stored.current === billedContact && stored.imported && !matchedContacts.has(stored),
  )?.current;
  const successor = contacts.find(
    (listed) =>
      !matches.has(listed) &&
      listed.role === predecessor?.role &&
      (listed.unitId ?? null) === predecessor.unitId,
  );

  const plannedContacts = contacts.map((listed) => {
    const planned = planRecord('contact', listed, matches.get(listed));
    if (listed === successor) planned.values.isInvoiceRecipient = true;
    return planned;
  });
  if (successor && predecessor?.isInvoiceRecipient) {
    const values = { isInvoiceRecipient: false };
    plannedContacts.push({ entity: 'contact', id: predecessor.id, outcome: 'updated', values });
  }
  return plannedContacts;
}

function planRecord<Name extends PlannedRecord['entity']>(
  entity: Name,
  input: object,
  stored: StoredRecord<Name> | undefined,
): PlannedRecord {
  const entries = Object.entries(input).filter(([, value]) => value !== undefined && value !== '');
  const listed: UntypedValues = Object.fromEntries(entries);
  if (!stored) {
    const id = randomUUID();
    return { entity, id, outcome: 'created', values: { ...input }, importedValues: listed };
  }
  const imported: UntypedValues = stored.imported ?? {};
  const values = computeChanges(listed, stored.current, imported);
  const hasNewValues = entries.some(([name, value]) => value !== imported[name]);
  return {
    entity,
    id: stored.current.id,
    outcome: Object.keys(values).length > 0 ? 'updated' : 'unchanged',
    values,
    importedValues: hasNewValues ? { ...imported, ...listed } : undefined,
  };
}
