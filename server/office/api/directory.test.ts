import { setUpOfficeFixture } from '../../../test/support/officeFixture';

const { fixture, callOfficeApi, writeAsMaster, createOtherDistrict } = setUpOfficeFixture();

beforeEach(() => {
  const { id, ...property } = fixture.house.property;
  return writeAsMaster((writer) =>
    writer.createRecord('property', { ...property, houseNo: '20', customerNo: 'K-07' }),
  );
});

async function findProperties(query: Record<string, string>) {
  const response = await callOfficeApi('GET', `/properties?${new URLSearchParams(query)}`);
  return response.json<{ properties: { houseNo: string }[]; next: string }>();
}

test.each([
  [{ customerNo: ' k-07' }, ['20']],
  [{ search: 'lindenstr. 2' }, ['2']],
  [{ search: 'Albers Dresden' }, ['2']],
  [{ search: '%' }, []],
  [{ search: ' ' }, []],
])('the query %j finds the house numbers %j', async (query, expectedHouseNumbers) => {
  const { properties } = await findProperties(query);
  expect(properties.map(({ houseNo }) => houseNo)).toEqual(expectedHouseNumbers);
});

test.each(['customerno=K-07', 'customerNo=', 'limit=1001'])('%s is refused', async (query) => {
  expect((await callOfficeApi('GET', `/properties?${query}`)).statusCode).toBe(400);
});

test('pages cover every property once', async () => {
  const firstPage = await findProperties({ limit: '1' });
  const lastPage = await findProperties({ limit: '1', after: firstPage.next });
  const properties = [...firstPage.properties, ...lastPage.properties];
  expect(properties.map(({ houseNo }) => houseNo).sort()).toEqual(['2', '20']);
  expect(lastPage.next).toBeNull();
});

test('a property comes with its flats, contacts and installations', async () => {
  const { property, unit, contact, installation } = fixture.house;
  expect((await callOfficeApi('GET', `/properties/${property.id}`)).json()).toMatchObject({
    property,
    units: [unit],
    contacts: [contact],
    installations: [installation],
  });
});

describe("another district's key", () => {
  test.each([
    '/employees',
    '/properties',
    '/properties?search=Albers',
    '/appointments',
    '/changes',
  ])('lists only its own records at %s', async (path) => {
    const { secret, employee } = await createOtherDistrict();
    const { body } = await callOfficeApi('GET', path, undefined, secret);
    expect(body).toContain(`"${employee.user.id}"`);
    expect(body).not.toContain(`"${fixture.employee.user.id}"`);
    expect(body).not.toContain(fixture.house.property.id);
  });

  test('reads no record by its id', async () => {
    const { secret } = await createOtherDistrict();
    const { property, appointment } = fixture.house;
    for (const path of [`/properties/${property.id}`, `/appointments/${appointment.id}`]) {
      expect((await callOfficeApi('GET', path, undefined, secret)).statusCode).toBe(404);
    }
  });
});
