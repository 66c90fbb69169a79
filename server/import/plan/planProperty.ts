import { findAddressee } from '../../../src/domain/documents/addressee';
import type { EntityInput } from '../../../src/domain/entities/registry';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import { buildValueKey } from '../list/identityKeys';
import { CONTACT_RULES } from './childMatchRules';
import { matchRecords } from './matchRecords';
import { planDecrees } from './planDecrees';
import { planInstallations } from './planInstallations';
import { planRecord, type PlannedRecord } from './planRecord';
import { listLiveRecords, type StoredProperty, type StoredRecord } from './storedRecords';

/** Plans the records of one listed property, in dependency order. It deletes and restores nothing. */
export function planProperty(
  { contacts, installations, ...values }: ListedProperty,
  stored: StoredProperty | undefined,
  masterId: string,
): PlannedRecord[] {
  const property = planRecord('property', values, stored);
  if (stored?.isDeleted) return [property];
  if (!stored) property.values.assignedUserId = masterId;
  const propertyId = property.id;
  const units: PlannedRecord[] = [];
  const unitIds = mapUnitLabels(stored?.units ?? []);

  function attachToProperty<Listed extends { unit?: string }>({
    unit: label,
    ...listedValues
  }: Listed): Omit<Listed, 'unit'> & { propertyId: string; unitId?: string } {
    if (!label) return { ...listedValues, propertyId };
    const labelKey = buildValueKey(label);
    if (!unitIds.has(labelKey)) {
      const unit = planRecord('unit', { propertyId, label }, undefined);
      units.push(unit);
      unitIds.set(labelKey, unit.id);
    }
    return { ...listedValues, propertyId, unitId: unitIds.get(labelKey) };
  }

  const plannedContacts = planContacts(
    contacts.map(attachToProperty),
    stored?.contacts ?? [],
    stored?.units ?? [],
  );
  const { chimneys, fireplaces } = planInstallations(
    installations.map(attachToProperty),
    stored?.installations ?? [],
  );
  const records = [property, ...units, ...plannedContacts, ...chimneys, ...fireplaces];
  const customerNo = stored?.current.customerNo || values.customerNo;
  return [...records, ...planDecrees({ id: propertyId, customerNo }, fireplaces, records, stored)];
}

/** The id of each flat by the key of its label, now and as imported. Undefined if it was deleted. */
function mapUnitLabels(units: StoredRecord<'unit'>[]): Map<string, string | undefined> {
  const unitIds = new Map<string, string | undefined>();
  for (const { current, imported, isDeleted } of units) {
    for (const labelKey of [current.label, imported?.label ?? current.label].map(buildValueKey)) {
      unitIds.set(labelKey, isDeleted ? unitIds.get(labelKey) : current.id);
    }
  }
  return unitIds;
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
    contacts: listLiveRecords(storedContacts),
    units: listLiveRecords(storedUnits),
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
