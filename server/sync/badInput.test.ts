import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/domain/limits';
import { PROTOCOL_VERSION } from '../../src/domain/sync/protocol';
import { listFieldNames } from '../../src/domain/sync/recordValues';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { buildCreate, buildUpdate, sendPush } from '../../test/support/syncRequests';
import type { HouseEntity } from '../../test/support/testRecords';

const { fixture, pushAs, pullAs, findOnServer } = setUpSyncFixture();

const editPhoto = (edits: object) => buildUpdate('photo', fixture.house.photo.id, { edits });

function buildNestedObject(depth: number): object {
  return depth === 1 ? {} : { child: buildNestedObject(depth - 1) };
}

function sendJson(url: string, body: unknown) {
  const headers = { ...fixture.master.headers, 'content-type': 'application/json' };
  return fixture.server.app.inject({ method: 'POST', url, headers, payload: JSON.stringify(body) });
}

describe('limits', () => {
  test('too many operations are refused as a whole', async () => {
    const ops = Array.from({ length: LIMITS.operationsPerPush + 1 }, () => editPhoto({}));
    const response = await sendPush(fixture.server, fixture.employee, { ops });
    expect([response.statusCode, response.json().message]).toEqual([
      413,
      'ops has more than 500 operations',
    ]);
  });

  test('too large a body is refused', async () => {
    const response = await sendJson('/sync/push', { ops: ['x'.repeat(LIMITS.requestBodyBytes)] });
    expect([response.statusCode, response.json().code]).toEqual([413, 'requestTooLarge']);
  });

  test('too large a record is refused', async () => {
    const operation = editPhoto({ text: 'ü'.repeat(LIMITS.recordBytes / 2) });
    expect((await pushAs('employee', operation)).code).toBe('recordTooLarge');
  });

  test('too long a text is refused with its field', async () => {
    const notes = 'x'.repeat(LIMITS.longTextLength + 1);
    const result = await pushAs('employee', buildUpdate('unit', fixture.house.unit.id, { notes }));
    expect(result.message).toMatch(/^unit\.notes: .* at most 20000 characters$/);
  });

  test('too long a list is refused before its items are read', async () => {
    const tasks = Array(51).fill({ toString: 1 });
    const result = await pushAs(
      'employee',
      buildUpdate('appointment', fixture.house.appointment.id, { tasks }),
    );
    expect(result.message).toBe('appointment.tasks: has more than 50 items');
  });

  test.each([
    [LIMITS.fieldNestingDepth, 200],
    [LIMITS.fieldNestingDepth + 1, 400],
  ])('a field nested %i levels deep gets status %i', async (depth, expectedStatus) => {
    const response = await sendJson('/sync/push', { ops: [editPhoto(buildNestedObject(depth))] });
    expect(response.statusCode).toBe(expectedStatus);
  });
});

test('text that looks like SQL, JSON or an escape stays text', async () => {
  const notes = `'); drop table unit; -- "}] \\u0000 $1 😀`;
  await pushAs('employee', buildUpdate('unit', fixture.house.unit.id, { notes }));
  expect(await findOnServer('unit', fixture.house.unit.id)).toMatchObject({ notes });
});

test('an invalid cursor is refused with its name', async () => {
  await expect(pullAs('employee', 'yesterday')).rejects.toThrow('since must be an ISO 8601');
});

describe('no input causes a server error', () => {
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.constantFrom<unknown>(
      ...['', '\0', '\ud800', 'U1', '0000-00-00', '2026-02-30', '2999-12-31T23:59:59-23:59'],
      ...[null, -1, 2 ** 31, 1e308, 5e-324, '1e999', randomUUID(), [null], [[]], [{}]],
      ...[{ toString: 1 }, [{ toString: 1 }], { constructor: 1 }, { '\0': 1 }, { valueOf: 1 }],
    ),
  );
  const parameters = { seed: 20260302, numRuns: 40 };

  test('in the fields of a record', async () => {
    // Fastify refuses a whole body that has this key.
    const anyFieldValue = anyValue.filter((value) => !JSON.stringify(value).includes('__proto__'));
    const anyOperation = fc
      .constantFrom(...(Object.keys(fixture.house) as HouseEntity[]))
      .chain((entity) =>
        fc
          .tuple(fc.constantFrom(...listFieldNames(entity)), anyFieldValue, fc.boolean())
          .map(([name, value, isNew]) =>
            isNew
              ? buildCreate(entity, { ...fixture.house[entity], id: randomUUID(), [name]: value })
              : buildUpdate(entity, fixture.house[entity].id, { [name]: value }),
          ),
      );
    const anyBatch = fc.array(anyOperation, { minLength: 50, maxLength: 50 });
    await fc.assert(
      fc.asyncProperty(anyBatch, async (ops) => {
        const body = { ops, protocolVersion: PROTOCOL_VERSION };
        expect((await sendJson('/sync/push', body)).statusCode).toBe(200);
      }),
      { ...parameters, endOnFailure: true },
    );
    expect((await pullAs('master')).more).toBe(false);
  });

  test('in the envelope of an operation', async () => {
    const anyKey = fc.constantFrom(...Object.keys(editPhoto({})));
    await fc.assert(
      fc.asyncProperty(anyKey, anyValue, async (key, value) => {
        const response = await sendJson('/sync/push', {
          ops: [{ ...editPhoto({}), [key]: value }],
        });
        expect(response.statusCode).toBeLessThan(500);
      }),
      { ...parameters, numRuns: 150 },
    );
  });

  test('in a body, a cursor or a file path', async () => {
    const { app } = fixture.server;
    const { headers } = fixture.master;
    await fc.assert(
      fc.asyncProperty(anyValue, async (value) => {
        const text = new URLSearchParams({
          '': typeof value === 'string' ? value : JSON.stringify(value),
        })
          .toString()
          .slice(1);
        const responses = await Promise.all([
          sendJson('/sync/push', value),
          sendJson('/sync/push', { ops: [], epoch: value }),
          sendJson('/sync/compare', value),
          sendJson('/sync/compare', { entity: 'unit', records: [[value, value], value] }),
          app.inject({ url: `/sync/pull?since=${text}`, headers }),
          app.inject({ url: `/files/photo/${text}/${text}`, headers }),
        ]);
        expect(responses.filter(({ statusCode }) => statusCode >= 500)).toHaveLength(0);
      }),
      parameters,
    );
  });
});
