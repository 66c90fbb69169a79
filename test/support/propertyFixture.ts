import { openStore } from '../../src/database/openStore';
import type { Store } from '../../src/database/store';
import type { EntityInput } from '../../src/domain/entities/registry';
import { createTestPlatform } from './testPlatform';

export const PROPERTY_INPUT: EntityInput<'property'> = {
  assignedUserId: 'U1',
  street: 'Lindenstraße',
  houseNo: '2',
  postcode: '22359',
  city: 'Hamburg',
};

/** An empty device database that is connected to no server. */
export async function openEmptyStore(): Promise<Store> {
  const platform = createTestPlatform();
  return openStore(await platform.sqlite.openDatabase('test'), platform);
}

export function addProperty(
  store: Store,
  values: Partial<EntityInput<'property'>> = {},
  contacts: Partial<EntityInput<'contact'>>[] = [],
): Promise<{ propertyId: string; contactIds: string[] }> {
  return store.write(async (writer) => {
    const { id: propertyId } = await writer.createRecord('property', {
      ...PROPERTY_INPUT,
      ...values,
    });
    const contactIds = [];
    for (const contact of contacts) {
      const input = { propertyId, role: 'operator' as const, name: 'Operator', ...contact };
      contactIds.push((await writer.createRecord('contact', input)).id);
    }
    return { propertyId, contactIds };
  });
}
