import argon2 from 'argon2';
import { newPasswordSchema } from '../../src/domain/account/accountSchemas';
import { parseInput } from '../http/validation';
import type { PasswordCost } from './authContext';

/** Throws `invalidRequest` if `password` is too short or too long. */
export function hashNewPassword(password: string, cost: PasswordCost): Promise<string> {
  const validPassword = parseInput(newPasswordSchema.label('password'), password);
  return argon2.hash(normalizePassword(validPassword), cost);
}

/** Takes as long without a `passwordHash` as with one, so that the timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
  cost: PasswordCost,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  await argon2.hash(normalizePassword(password), cost);
  return false;
}

/** Keyboards differ in whether an umlaut is one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}
