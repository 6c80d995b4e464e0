-- Up Migration
CREATE TABLE catalog_versions (
  version integer PRIMARY KEY CHECK (version > 0),
  published_at timestamptz NOT NULL,
  restored_version integer REFERENCES catalog_versions,
  place_count integer NOT NULL,
  -- json keeps the text as written, so the server sends it without parsing it.
  catalog json NOT NULL,
  feeds json NOT NULL
);

CREATE TABLE photos (
  source_hash text PRIMARY KEY,
  -- Recognizes an exported image, so that publishing it again does not encode it again.
  image_hash text NOT NULL,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL
);
CREATE INDEX ON photos (image_hash);

CREATE TABLE deletion_requests (
  install_id_hash text PRIMARY KEY,
  reference text NOT NULL UNIQUE,
  requested_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'rows of % are immutable', TG_TABLE_NAME;
END;
$$;

CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON catalog_versions
  EXECUTE FUNCTION reject_change();
CREATE TRIGGER reject_change BEFORE UPDATE ON photos
  EXECUTE FUNCTION reject_change();

-- Down Migration
DROP TABLE deletion_requests, photos, catalog_versions;
DROP FUNCTION reject_change;
