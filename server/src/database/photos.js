import { calculateHash } from '../calculateHash.js';

/** Maps each of `fileHashes` that is a stored photo's source or exported image to that photo's hash. */
export async function findStoredHashes(database, fileHashes) {
  const { rows } = await database.query(
    `SELECT source_hash AS "sourceHash", image_hash AS "imageHash" FROM photos
     WHERE source_hash = ANY($1) OR image_hash = ANY($1) ORDER BY source_hash`,
    [fileHashes],
  );
  return new Map([
    ...rows.map(({ sourceHash, imageHash }) => [imageHash, sourceHash]),
    ...rows.map(({ sourceHash }) => [sourceHash, sourceHash]),
  ]);
}

export async function insertPhoto(client, { hash, image, thumbnail }) {
  await client.query(
    'INSERT INTO photos (source_hash, image_hash, image, thumbnail) VALUES ($1, $2, $3, $4)',
    [hash, calculateHash(image), image, thumbnail],
  );
}

export async function findPhotoBytes(database, { hash, isThumbnail = false }) {
  const { rows } = await database.query(
    'SELECT CASE WHEN $2 THEN thumbnail ELSE image END AS bytes FROM photos WHERE source_hash = $1',
    [hash, isThumbnail],
  );
  return rows[0]?.bytes ?? null;
}
