import { randomUUID } from 'node:crypto';
import type { ServerApp } from '../../server/app';
import { createDistrict } from '../../server/auth/createDistrict';
import { logInWithPassword } from '../../server/auth/login';
import type { Principal } from '../../server/auth/principal';
import { createUser } from '../../server/auth/users';
import type { LoginResponse } from '../../src/domain/account/account';

export const TEST_PASSWORD = 'correct horse battery';

/** A user who is signed in on one device. */
export interface TestAccount extends LoginResponse {
  password: string;
  headers: { authorization: string };
  principal: Principal;
}

export interface TestDistrict {
  districtId: string;
  master: TestAccount;
  employee: TestAccount;
  colleague: TestAccount;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs the user in on a new device. */
export async function logInTestAccount(
  { context }: ServerApp,
  email: string,
): Promise<TestAccount> {
  const login = await logInWithPassword(context, { email, password: TEST_PASSWORD }, '127.0.0.1');
  const { id: userId, districtId, role } = login.user;
  return {
    ...login,
    password: TEST_PASSWORD,
    headers: { authorization: `Bearer ${login.accessToken}` },
    principal: { userId, districtId, role, deviceId: login.device.id },
  };
}

/** A new district with a master and two employees, and no other records. */
export async function createTestDistrict(server: ServerApp): Promise<TestDistrict> {
  const { districtId, master } = await createDistrict(server.context, {
    name: 'Kehrbezirk Nord',
    master: { email: createTestEmail(), name: 'Martha Meister', password: TEST_PASSWORD },
  });

  async function addEmployee(name: string): Promise<TestAccount> {
    const newUser = { email: createTestEmail(), name, password: TEST_PASSWORD };
    await createUser(server.context, districtId, { ...newUser, role: 'employee' });
    return logInTestAccount(server, newUser.email);
  }

  return {
    districtId,
    master: await logInTestAccount(server, master.email),
    employee: await addEmployee('Emil Esser'),
    colleague: await addEmployee('Clara Conrad'),
  };
}

/** The code in the text of an invitation or password reset e-mail. */
export function extractAccountCode({ text }: { text?: string }): string {
  return /^Code: (\S+)$/m.exec(text!)![1]!;
}
