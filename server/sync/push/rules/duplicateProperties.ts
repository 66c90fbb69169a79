import { sql } from 'kysely';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { listChangedFields } from '../../../../src/domain/sync/recordValues';
import { buildNaturalSortKey } from '../../../../src/domain/text/naturalOrder';
import { buildStreetLineKey, isSameLocality } from '../../../import/list/identityKeys';
import { isDeleted, type RecordState } from '../../write/recordState';
import type { UnitOfWork } from '../../write/unitOfWork';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

type Property = EntityValues<'property'>;

const ADDRESS_FIELDS = ['street', 'houseNo', 'postcode', 'city', 'cityDistrict'];

/** An employee sees only their own properties, so they can enter one that the district has. */
export async function flagDuplicateProperty(
  push: PushContext,
  earlierValues: UntypedValues | null,
  state: RecordState,
): Promise<void> {
  const property = state.values as Property;
  const changedFields = listChangedFields(earlierValues ?? {}, property);
  const isAddressNew = changedFields.some((name) => ADDRESS_FIELDS.includes(name));
  const isCustomerNoNew = changedFields.includes('customerNo');
  if (!isAddressNew && !isCustomerNoNew) return;

  const others = await listCandidates(push.unit, state);
  if (isAddressNew && others.some((other) => hasSameAddress(other, property))) {
    await flagForReview(push, state, state.recordId, 'duplicateAddress');
  } else if (isCustomerNoNew && others.some((other) => hasSameCustomerNo(other, property))) {
    await flagForReview(push, state, state.recordId, 'duplicateCustomerNo');
  }
}

function hasSameAddress(first: Property, second: Property): boolean {
  return buildStreetLineKey(first) === buildStreetLineKey(second) && isSameLocality(first, second);
}

function hasSameCustomerNo(first: Property, second: Property): boolean {
  const customerNo = normalizeCustomerNo(first);
  return customerNo !== '' && customerNo === normalizeCustomerNo(second);
}

function normalizeCustomerNo({ customerNo }: Property): string {
  return customerNo.trim().toLowerCase();
}

/** The other properties with the same house or customer number, and those that this push wrote. */
async function listCandidates(unit: UnitOfWork, state: RecordState): Promise<Property[]> {
  const property = state.values as Property;
  const { rows } = await sql<{ id: string }>`
    select id from property
    where "districtId" = ${unit.districtId} and (
      split_part("sortKey", ${'\t'}, 3) = ${buildNaturalSortKey(property.houseNo)}
      or lower(trim("customerNo")) = nullif(${normalizeCustomerNo(property)}, '')
    )`.execute(unit.db);
  const written = unit.transitions.filter(({ after }) => after.entity === 'property');
  const ids = new Set([...rows.map(({ id }) => id), ...written.map(({ after }) => after.recordId)]);
  ids.delete(state.recordId);

  await unit.cache.loadRecords([...ids].map((recordId) => ({ entity: 'property', recordId })));
  const states = await Promise.all([...ids].map((id) => unit.cache.getState('property', id)));
  return states.filter((other) => !isDeleted(other)).map(({ values }) => values as Property);
}
