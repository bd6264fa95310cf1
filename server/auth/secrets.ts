import { createHash, randomBytes, randomInt } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** For random, expiring secrets. Passwords use argon2id. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
