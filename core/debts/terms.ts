import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Debt, DebtTerms } from './records';

const TERMS_FORMAT = 'tallykin-debt-v1';

type SignedFields = DebtTerms & Pick<Debt, 'id' | 'lenderId' | 'borrowerId'>;

/** Returns the canonical text that a signature hashes. Stored signatures depend on this format. */
export function serializeTerms({ id, lenderId, borrowerId, amount, currency, dueAt }: SignedFields): string {
  return JSON.stringify([TERMS_FORMAT, id, lenderId, borrowerId, amount, currency, dueAt]);
}

/** Returns the SHA-256 of the canonical terms in lower-case hexadecimal. */
export function hashTerms(debt: SignedFields): string {
  return bytesToHex(sha256(utf8ToBytes(serializeTerms(debt))));
}
