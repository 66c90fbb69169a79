import { fastify } from 'fastify';
import { setUpOfficeFixture } from '../../../test/support/officeFixture';

const { fixture, callOfficeApi, issueInvoice, uploadPdf } = setUpOfficeFixture();

async function fetchDescription() {
  return (await fixture.server.app.inject('/office/v1/openapi.json')).json();
}

/** Validates `value` with Fastify's JSON Schema validator, and returns its error message. */
async function findViolation(schema: object, value: object): Promise<string | undefined> {
  const app = fastify({ ajv: { customOptions: { coerceTypes: false, strict: false } } });
  app.post('/', { schema: { body: schema } }, async () => ({}));
  return (await app.inject({ method: 'POST', url: '/', payload: value })).json().message;
}

test('the description is public and lists the office API alone', async () => {
  expect(Object.keys((await fetchDescription()).paths)).toEqual([
    '/office/v1/employees',
    '/office/v1/properties',
    '/office/v1/properties/{id}',
    '/office/v1/appointments',
    '/office/v1/appointments/{id}',
    '/office/v1/changes',
    '/office/v1/files/{entity}/{recordId}/{fileKey}',
  ]);
});

test("a request body has the entity's rules", async () => {
  const { requestBody } = (await fetchDescription()).paths['/office/v1/appointments/{id}'].put;
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['propertyId', 'start', 'end'],
    properties: {
      start: { type: 'string', format: 'date-time' },
      tasks: { type: 'array', maxItems: 50, items: { type: 'string', minLength: 1 } },
      notes: { type: ['string', 'null'], maxLength: 20_000 },
    },
  });
});

test.each(['/employees', '/properties', '/properties/{id}', '/appointments', '/changes'])(
  'the response of %s matches its published schema',
  async (path) => {
    await uploadPdf('invoice', (await issueInvoice()).id);
    const { paths, components } = await fetchDescription();
    const { content } = paths[`/office/v1${path}`].get.responses[200];
    const schema = { ...content['application/json'].schema, components };
    const response = await callOfficeApi('GET', path.replace('{id}', fixture.house.property.id));
    expect(await findViolation(schema, response.json())).toBeUndefined();
    expect(await findViolation(schema, {})).toMatch(/required property/);
  },
);
