import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

const getDummyHash = once(() => hashPassword(randomUUID()));

/** Takes as long without a `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await getDummyHash()), password);
}
