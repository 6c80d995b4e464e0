import { randomInt } from 'node:crypto';
import { calculateHash } from '../calculateHash.js';

// Crockford's base 32, which has no letters that read like digits.
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function createReference() {
  const characters = Array.from(
    { length: 12 },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** Commits the request and returns its reference, which is the same for every repeat. */
export async function recordDeletionRequest(database, installId) {
  // DO NOTHING would return no row for a repeat, so the update keeps the stored reference.
  const { rows } = await database.query(
    `INSERT INTO deletion_requests (install_id_hash, reference) VALUES ($1, $2)
     ON CONFLICT (install_id_hash) DO UPDATE SET reference = deletion_requests.reference
     RETURNING reference`,
    [calculateHash(installId.toLowerCase()), createReference()],
  );
  return rows[0].reference;
}
