import { createHash } from 'node:crypto';

/** Returns the SHA-256 of a string or Buffer, in hexadecimal. */
export function calculateHash(data) {
  return createHash('sha256').update(data).digest('hex');
}
