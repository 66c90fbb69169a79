import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CUSTOMER_IBAN, writeCamt } from '../../test/support/bankFiles';
import { findServerRecord } from '../../test/support/syncRequests';
import { createTestDistrict } from '../../test/support/testAccounts';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { selectRecords } from '../sync/recordQueries';

const PASSWORD = 'a long new password';
const CREATE_ARGUMENTS = ['create-district', '--name', 'Süd', '--master-name', 'Mia Ruß'];

const callerDirectory = mkdtempSync(join(tmpdir(), 'kehrtag-admin-'));
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  writeFileSync(join(callerDirectory, 'list.csv'), 'Kd-Nr;Straße;PLZ;Ort\n07;Ring 1;4105;Leipzig');
  writeFileSync(join(callerDirectory, 'invalid.csv'), 'Straße;Baujahr\nRing 1;03/04/2010');
});
afterAll(async () => {
  await server.stop();
  rmSync(callerDirectory, { recursive: true });
});

function runAdmin(args: string[], { input = '', databaseUrl = server.options.databaseUrl } = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'server/admin.ts', ...args], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      FILES_DIR: server.options.filesDirectory,
      INIT_CWD: callerDirectory,
    },
    encoding: 'utf8',
    input,
  });
}

function logIn(email: string) {
  const payload = { email, password: PASSWORD };
  return server.app.inject({ method: 'POST', url: '/auth/login', payload });
}

function findUser(email: string) {
  return server.context.db
    .selectFrom('user')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
}

test('create-district makes a master who can sign in', async () => {
  runAdmin([...CREATE_ARGUMENTS, '--email', 'Mia@Example.com'], { input: `${PASSWORD}\n` });

  const { user } = (await logIn('mia@example.com')).json();
  expect(user).toMatchObject({ name: 'Mia Ruß', role: 'master' });
});

test('create-district fails without a password', () => {
  expect(runAdmin([...CREATE_ARGUMENTS, '--email', 'max@example.com'])).toMatchObject({
    status: 1,
    stderr: 'error: No password was given on standard input\n',
  });
});

test('delete-district deletes the district whose name is typed', async () => {
  const { email } = (await createTestDistrict(server)).master.user;

  runAdmin(['delete-district', '--email', email], { input: 'Kehrbezirk Nord\n' });

  expect(await findUser(email)).toBeUndefined();
});

test('delete-district deletes nothing after another answer', async () => {
  const { email } = (await createTestDistrict(server)).master.user;

  const result = runAdmin(['delete-district', '--email', email], { input: 'yes\n' });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Nothing was deleted'),
  });
  expect(await findUser(email)).toBeDefined();
});

test('reset-password sets the password', async () => {
  const { email } = (await createTestDistrict(server)).employee.user;

  runAdmin(['reset-password', '--email', email], { input: PASSWORD });

  expect((await logIn(email)).statusCode).toBe(200);
});

test('invite prints a code that signs the new user in', async () => {
  const { districtId, master } = await createTestDistrict(server);
  const email = 'nina@example.com';

  const { stdout } = runAdmin([
    'invite',
    '--name=Nina Neu',
    `--email=${email}`,
    `--colleague=${master.user.email}`,
  ]);

  const payload = { email, code: /\w{4}-\w{4}-\w{4}/.exec(stdout)?.[0], password: PASSWORD };
  const response = await server.app.inject({ method: 'POST', url: '/auth/redeem-code', payload });
  expect(response.json().user).toMatchObject({ districtId, role: 'employee' });
});

test('set-role changes the role', async () => {
  const { id, email } = (await createTestDistrict(server)).employee.user;

  runAdmin(['set-role', '--email', email, '--role', 'master']);

  expect(await findServerRecord(server, 'user', id)).toMatchObject({ role: 'master' });
});

test('mark-restored starts a new epoch', async () => {
  const epochQuery = server.context.db.selectFrom('syncEpoch').select('epoch');
  const epochBefore = await epochQuery.execute();

  runAdmin(['mark-restored']);

  expect(await epochQuery.execute()).not.toEqual(epochBefore);
});

test("import writes to the named master's district", async () => {
  const { districtId, master } = await createTestDistrict(server);

  runAdmin(['import', 'list.csv', '--email', master.user.email]);

  const properties = await selectRecords(server.context.db, 'property').execute();
  expect(properties).toMatchObject([{ districtId, customerNo: '07' }]);
});

test('import --dry-run prints the list without a database', () => {
  const { status, stdout } = runAdmin(['import', 'list.csv', '--dry-run'], { databaseUrl: '' });

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    properties: [
      {
        customerNo: '07',
        street: 'Ring',
        houseNo: '1',
        postcode: '04105',
        city: 'Leipzig',
        contacts: [],
        installations: [],
      },
    ],
    problems: [],
    remarks: [],
  });
});

test('import --dry-run names the row, value and fix of a problem', () => {
  const { status, stdout } = runAdmin(['import', 'invalid.csv', '--dry-run']);

  expect(status).toBe(1);
  expect(JSON.parse(stdout).problems[0].message).toBe(
    'Row 2, column "Baujahr": day and month of "03/04/2010" are ambiguous. Write DD.MM.YYYY.',
  );
});

test('statement --dry-run prints the bookings without a database', () => {
  const booking = {
    date: '2027-03-15',
    amount: '-59.50',
    name: 'Erika Müller',
    iban: CUSTOMER_IBAN,
    text: 'Erstattung',
  };
  writeFileSync(join(callerDirectory, 'statement.xml'), writeCamt([booking]));

  const { status, stdout } = runAdmin(['statement', 'statement.xml', '--dry-run'], {
    databaseUrl: '',
  });

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({ bookings: [booking], problems: [] });
});
