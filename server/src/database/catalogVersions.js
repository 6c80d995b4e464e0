/** Makes other publishers wait until this transaction ends. Readers are not blocked. */
export async function lockVersions(client) {
  await client.query('LOCK TABLE catalog_versions IN EXCLUSIVE MODE');
}

/** Returns `{ catalog, feeds }` of `version`, or of the newest one; null if there is none. */
export async function findContent(database, version = null) {
  const { rows } = await database.query(
    `SELECT catalog, feeds FROM catalog_versions
     WHERE version = coalesce($1, (SELECT max(version) FROM catalog_versions))`,
    [version],
  );
  return rows[0] ?? null;
}

export async function getContent(database, version = null) {
  const content = await findContent(database, version);
  if (content) return content;
  throw new Error(version === null ? 'Nothing is published yet' : `There is no version ${version}`);
}

/** Returns the newest `{ version, publishedAt, catalogJson }`; null if that is `knownVersion`. */
export async function findChangedVersion(database, knownVersion) {
  const { rows } = await database.query(
    `SELECT version, published_at AS "publishedAt", catalog::text AS "catalogJson"
     FROM catalog_versions
     WHERE version = (SELECT max(version) FROM catalog_versions) AND version <> $1`,
    [knownVersion],
  );
  return rows[0] ?? null;
}

export async function listVersions(database) {
  const { rows } = await database.query(
    `SELECT version, published_at AS "publishedAt", place_count AS "placeCount",
       restored_version AS "restoredVersion"
     FROM catalog_versions ORDER BY version DESC`,
  );
  return rows;
}

export async function insertVersion(client, { catalog, catalogJson, feeds, restoredVersion }) {
  const { version, publishedAt } = catalog.meta;
  await client.query(
    `INSERT INTO catalog_versions
       (version, published_at, restored_version, place_count, catalog, feeds)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      version,
      publishedAt,
      restoredVersion,
      catalog.places.length,
      catalogJson,
      JSON.stringify(feeds),
    ],
  );
}
